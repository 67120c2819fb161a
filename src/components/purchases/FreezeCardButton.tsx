import type { StoreAccount } from "@najma/domain"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { Button } from "../ui/Button"

export function FreezeCardButton({ account: { id, isCardFrozen } }: { account: StoreAccount }): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()

	async function toggleFreeze(): Promise<void> {
		await callFunction("setCardFrozen", { childId: id, isFrozen: !isCardFrozen })
		showSuccessToast(t(isCardFrozen ? "purchases.card.unfrozen" : "purchases.card.frozen"))
	}

	return (
		<Button
			label={t(isCardFrozen ? "purchases.card.unfreeze" : "purchases.card.freeze")}
			variant="secondary"
			size="small"
			requiresNetwork
			onPress={toggleFreeze}
		/>
	)
}
