import type { Backend } from "../../../src/services/backend"
import type { DismissalServices } from "../../../src/services/dismissal"
import { createFakeLocationProvider, type FakeLocationProvider } from "./fakeLocationProvider"

export type DismissalFakes = DismissalServices & { locationProvider: FakeLocationProvider }

export function createDismissalFakes(_backend: Backend): DismissalFakes {
	return { locationProvider: createFakeLocationProvider() }
}
