import type { FakeServices } from "../fakes/createFakeServices"

export function PurchasesControls(_props: { services: FakeServices }): null {
	return null
}
