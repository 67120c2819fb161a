import { isolateLeftToRight, type StoreAccount } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { useLocale } from "../../hooks/useLocale"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { IconTile, IllustrationTile } from "../ui/Tile"

type Props = {
	/** Undefined when the child has no stored account. */
	account: StoreAccount | undefined
	/** Shown only while a card is assigned. */
	action?: ReactNode
}

const VISIBLE_CHARACTER_COUNT = 4

export function SchoolCardRow({ account, action }: Props): ReactElement {
	const { t } = useLocale()
	const cardTile = <IllustrationTile name="identificationCard" />
	return (
		<RowGroup>
			{account?.cardNumber ? (
				<ListRow
					leading={account.isCardFrozen ? <IconTile name="snow" tone="blue" size={48} /> : cardTile}
					title={t(account.isCardFrozen ? "purchases.card.frozenTitle" : "purchases.source.card")}
					subtitle={t("purchases.card.endsIn", {
						suffix: isolateLeftToRight(account.cardNumber.slice(-VISIBLE_CHARACTER_COUNT)),
					})}
					action={action}
				/>
			) : (
				<ListRow
					leading={cardTile}
					title={t("purchases.card.noneTitle")}
					subtitle={t("purchases.card.noneHint")}
				/>
			)}
		</RowGroup>
	)
}
