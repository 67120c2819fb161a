import type { Child, Gift } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { EmptyState } from "../ui/EmptyState"
import { Grid } from "../ui/Grid"
import { SectionHeader } from "../ui/SectionHeader"
import { CancelRedemptionSheet } from "./CancelRedemptionSheet"
import { GiftAction } from "./GiftAction"
import { GiftCard } from "./GiftCard"
import { RedeemSheet } from "./RedeemSheet"

type SheetName = "redeem" | "cancel"

type Props = { gifts: Gift[]; child: Child; emptyMessage: string }

export function GiftsSection({ gifts, child, emptyMessage }: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const isOwner = useCurrentUser().role === "parent"
	const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null)
	// A copy from the time of the tap, so that the user confirms the cost that they saw.
	const [selection, setSelection] = useState<{ gift: Gift; child: Child } | null>(null)

	function openSheet(sheetName: SheetName, gift: Gift): void {
		setSelection({ gift, child })
		setOpenSheetName(sheetName)
	}

	function closeSheet(): void {
		setOpenSheetName(null)
	}

	return (
		<>
			<SectionHeader title={t("rewards.gifts.title")} />
			{gifts.length === 0 ? (
				<EmptyState
					isCompact
					illustration="wrappedGift"
					title={t("rewards.gifts.emptyTitle")}
					message={emptyMessage}
				/>
			) : (
				<Grid columnCount={2}>
					{gifts.map((gift) => (
						<GiftCard
							key={gift.id}
							gift={gift}
							onEdit={
								isOwner && gift.status === "available"
									? () => navigation.navigate("EditGift", { giftId: gift.id })
									: undefined
							}
						>
							<GiftAction
								gift={gift}
								starBalance={child.starBalance}
								onRedeem={() => openSheet("redeem", gift)}
								onCancelRequest={() => openSheet("cancel", gift)}
							/>
						</GiftCard>
					))}
				</Grid>
			)}
			{selection && (
				<>
					<RedeemSheet {...selection} isVisible={openSheetName === "redeem"} onClose={closeSheet} />
					<CancelRedemptionSheet
						gift={selection.gift}
						isVisible={openSheetName === "cancel"}
						onClose={closeSheet}
					/>
				</>
			)}
		</>
	)
}
