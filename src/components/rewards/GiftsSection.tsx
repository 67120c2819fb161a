import type { Child, Gift } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { useLocale } from "../../hooks/useLocale"
import { EmptyState } from "../ui/EmptyState"
import { Grid } from "../ui/Grid"
import { SectionHeader } from "../ui/SectionHeader"
import { CancelRedemptionSheet } from "./CancelRedemptionSheet"
import { GiftCard, type GiftSelection } from "./GiftCard"
import { RedeemSheet } from "./RedeemSheet"

type Props = { gifts: Gift[]; child: Child; emptyMessage: string }

export function GiftsSection({ gifts, child, emptyMessage }: Props): ReactElement {
	const { t } = useLocale()
	const [selection, setSelection] = useState<GiftSelection | null>(null)

	function closeSheet(): void {
		setSelection(null)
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
						<GiftCard key={gift.id} gift={gift} starBalance={child.starBalance} onSelect={setSelection} />
					))}
				</Grid>
			)}
			{selection?.sheetName === "redeem" && (
				<RedeemSheet
					gift={selection.gift}
					starBalance={selection.starBalance}
					child={child}
					onClose={closeSheet}
				/>
			)}
			{selection?.sheetName === "cancel" && (
				<CancelRedemptionSheet gift={selection.gift} onClose={closeSheet} />
			)}
		</>
	)
}
