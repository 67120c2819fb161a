import type { Backend } from "../../../src/services/backend"
import type { DismissalServices } from "../../../src/services/dismissal"

export type DismissalFakes = DismissalServices

export function createDismissalFakes(_backend: Backend): DismissalFakes {
	return {}
}
