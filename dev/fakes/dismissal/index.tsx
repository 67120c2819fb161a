import { create } from "zustand"
import type { Backend } from "../../../src/services/backend"
import type { DismissalServices } from "../../../src/services/dismissal"
import { createEmitter } from "../createEmitter"
import { DrawnMap } from "./DrawnMap"
import { createFakeLocationProvider, type FakeLocationProvider } from "./fakeLocationProvider"
import { findLatestPickup } from "./latestPickup"
import { simulateDrive } from "./simulatedDrive"
import { SimulatedScanner } from "./SimulatedScanner"

type Faults = { isMapFailing: boolean; isCameraDenied: boolean }

export type DismissalFakes = DismissalServices & {
	locationProvider: FakeLocationProvider
	dismissalSimulator: {
		driveToSchool: () => Promise<void>
		scanText: (text: string) => void
		scanLatestPickup: () => Promise<void>
		setFaults: (faults: Partial<Faults>) => void
	}
}

export function createDismissalFakes(backend: Backend): DismissalFakes {
	const locationProvider = createFakeLocationProvider()
	const scannedTexts = createEmitter<string>()
	const useFaults = create<Faults>(() => ({ isMapFailing: false, isCameraDenied: false }))

	async function driveToSchool(): Promise<void> {
		const pickup = await findLatestPickup(backend)
		if (pickup) await simulateDrive(pickup.schoolLocation, locationProvider.setPosition)
	}

	async function scanLatestPickup(): Promise<void> {
		const pickup = await findLatestPickup(backend)
		scannedTexts.emitValue(pickup?.qrText ?? "")
	}

	return {
		locationProvider,
		PickupMap(props) {
			return useFaults().isMapFailing ? props.fallback : <DrawnMap {...props} />
		},
		QrScanner(props) {
			if (useFaults().isCameraDenied) return props.fallback
			return <SimulatedScanner {...props} scannedTexts={scannedTexts} onPress={scanLatestPickup} />
		},
		dismissalSimulator: {
			driveToSchool,
			scanLatestPickup,
			scanText: scannedTexts.emitValue,
			setFaults: useFaults.setState,
		},
	}
}
