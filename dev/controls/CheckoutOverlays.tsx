import type { FakeServices } from "../fakes/createFakeServices"

export function CheckoutOverlays(_props: { services: FakeServices }): null {
	return null
}
