import type { ReactElement } from "react"
import type { FakeServices } from "../fakes/createFakeServices"
import { HOME_LOCATION } from "../fakes/dismissal/fakeLocationProvider"
import { ControlGroup } from "./ControlGroup"

export function DismissalControls({ services }: { services: FakeServices }): ReactElement {
	const { locationProvider, dismissalSimulator } = services

	function resetDevice(): void {
		locationProvider.setErrorCode(null)
		locationProvider.setPosition(HOME_LOCATION)
		dismissalSimulator.setFaults({ isMapFailing: false, isCameraDenied: false })
	}

	return (
		<ControlGroup
			title="Pickup"
			controls={[
				{ label: "Drive to school", onPress: dismissalSimulator.driveToSchool },
				{ label: "Scan the latest code", onPress: dismissalSimulator.scanLatestPickup },
				{ label: "Deny location", onPress: () => locationProvider.setErrorCode("location-denied") },
				{ label: "Deny camera", onPress: () => dismissalSimulator.setFaults({ isCameraDenied: true }) },
				{ label: "Fail the map", onPress: () => dismissalSimulator.setFaults({ isMapFailing: true }) },
				{ label: "Reset location, camera and map", onPress: resetDevice },
			]}
		/>
	)
}
