import type { ReactElement } from "react"
import type { FakeServices } from "../fakes/createFakeServices"
import { SEED_CARDS } from "../seed/studentCards"
import { ControlGroup } from "./ControlGroup"

const UNKNOWN_CARD_NUMBER = "04FFFFFFFFFFFF"

export function PurchasesControls({ services: { cardReader } }: { services: FakeServices }): ReactElement {
	const controls = SEED_CARDS.map(({ child, cardNumber }) => ({
		label: child.name,
		onPress: () => cardReader.tapCard(cardNumber),
	}))
	return (
		<ControlGroup
			title="Tap a card (on the clerk's Sales tab)"
			controls={[
				...controls,
				{ label: "Unknown card", onPress: () => cardReader.tapCard(UNKNOWN_CARD_NUMBER) },
			]}
		/>
	)
}
