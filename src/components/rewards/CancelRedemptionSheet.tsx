import type { Gift } from "@najma/domain"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { ConfirmSheet } from "../ui/ConfirmSheet"

type Props = { gift: Gift; onClose: () => void }

export function CancelRedemptionSheet({ gift, onClose }: Props): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()

	async function cancelRedemption(): Promise<void> {
		await callFunction("cancelRedemption", { giftId: gift.id, revision: gift.revision })
		showSuccessToast(t("rewards.gifts.requestCancelled"))
	}

	return (
		<ConfirmSheet
			isVisible
			illustration={gift.illustration}
			title={gift.name}
			message={t("rewards.gifts.cancelMessage")}
			confirmLabel={t("rewards.gifts.cancelRequest")}
			cancelLabel={t("rewards.gifts.keepWaiting")}
			onConfirm={cancelRedemption}
			onClose={onClose}
		/>
	)
}
