import { type Gift, queryGrantedGifts } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { OfferAgainButton } from "../../components/rewards/OfferAgainButton"
import { RewardHistory } from "../../components/rewards/RewardHistory"
import { ListRow } from "../../components/ui/ListRow"
import { IllustrationTile } from "../../components/ui/Tile"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"

const GrantedGiftRow = memo(function GrantedGiftRow({ gift }: { gift: Gift }): ReactElement {
	const { t } = useLocale()
	const isOwner = useCurrentUser().role === "parent"
	return (
		<ListRow
			title={gift.name}
			subtitle={t("common.stars", { count: gift.starCost })}
			leading={<IllustrationTile name={gift.illustration} />}
			action={isOwner && <OfferAgainButton key={gift.id} gift={gift} />}
		/>
	)
})

export function GiftHistoryScreen(): ReactElement {
	return (
		<RewardHistory
			subject="gifts"
			emptyIllustration="wrappedGift"
			buildQuery={queryGrantedGifts}
			getInstant={(gift) => gift.grantedAt ?? gift.createdAt}
			renderRow={(gift) => <GrantedGiftRow gift={gift} />}
		/>
	)
}
