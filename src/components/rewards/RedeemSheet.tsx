import { type Child, getFirstName, type Gift } from "@najma/domain"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { ConfirmSheet } from "../ui/ConfirmSheet"
import { RowGroup } from "../ui/RowGroup"
import { ValueRow } from "../ui/ValueRow"

type Props = { gift: Gift; child: Child; starBalance: number; onClose: () => void }

export function RedeemSheet({ gift, child, starBalance, onClose }: Props): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const isChild = useCurrentUser().role === "child"
	const name = getFirstName(child.name)

	async function redeemGift(): Promise<void> {
		const input = { giftId: gift.id, revision: gift.revision }
		if (isChild) {
			await callFunction("redeemGift", input)
			showSuccessToast(t("rewards.gifts.requestSent"))
		} else {
			await callFunction("redeemGiftForChild", { ...input, childId: child.id })
			showSuccessToast(t("rewards.gifts.given", { name }))
		}
	}

	return (
		<ConfirmSheet
			isVisible
			illustration={gift.illustration}
			title={gift.name}
			message={
				isChild ? t("rewards.gifts.redeemMessage") : t("rewards.gifts.redeemForChildMessage", { name })
			}
			confirmLabel={t("rewards.gifts.redeemFor", { stars: t("common.stars", { count: gift.starCost }) })}
			cancelLabel={t("common.notNow")}
			onConfirm={redeemGift}
			onClose={onClose}
		>
			<RowGroup variant="muted">
				<ValueRow label={t("rewards.gifts.starsNow")} value={String(starBalance)} />
				<ValueRow label={t("rewards.gifts.starsAfter")} value={String(starBalance - gift.starCost)} />
			</RowGroup>
		</ConfirmSheet>
	)
}
