import type { Gift } from "@najma/domain"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useRequestId } from "../../hooks/useRequestId"
import { Button } from "../ui/Button"

/** Creates an available copy of a granted gift. */
export function OfferAgainButton({ gift }: { gift: Gift }): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const { requestId, renewRequestId } = useRequestId()

	async function copyGift(): Promise<void> {
		const { name, illustration, starCost } = gift
		await callFunction("createGift", {
			requestId,
			name,
			illustration,
			starCost,
			childId: gift.isShared ? null : gift.childId,
		})
		renewRequestId()
		showSuccessToast(t("rewards.gifts.offeredAgain"))
	}

	return (
		<Button
			requiresNetwork
			size="small"
			variant="secondary"
			label={t("rewards.gifts.offerAgain")}
			accessibilityLabel={t("rewards.gifts.offerAgainNamed", { gift: gift.name })}
			onPress={copyGift}
		/>
	)
}
