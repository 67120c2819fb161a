import type { Backend } from "../../../src/services/backend"
import { createFakeCardReader, type FakeCardReader } from "./fakeCardReader"

export type PurchasesFakes = { cardReader: FakeCardReader }

export function createPurchasesFakes(_backend: Backend): PurchasesFakes {
	return { cardReader: createFakeCardReader() }
}
