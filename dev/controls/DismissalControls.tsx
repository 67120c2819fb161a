import type { FakeServices } from "../fakes/createFakeServices"

export function DismissalControls(_props: { services: FakeServices }): null {
	return null
}
