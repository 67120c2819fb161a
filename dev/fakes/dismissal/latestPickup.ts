import type { Coordinates } from "@najma/domain"
import type { Backend } from "../../../src/services/backend"

export type LatestPickup = { qrText: string; schoolLocation: Coordinates }

/** Returns the active pickup that started last, in any family. */
export async function findLatestPickup(backend: Backend): Promise<LatestPickup | null> {
	return (await backend.invokeCallable("findLatestPickup", {})) as LatestPickup | null
}
