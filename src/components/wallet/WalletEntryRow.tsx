import { joinDetails, type WalletTransaction } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { useLanguage } from "../../hooks/useLocale"
import { ListRow } from "../ui/ListRow"
import { IllustrationTile } from "../ui/Tile"
import { SignedAmount } from "./SignedAmount"

type Props = { entry: WalletTransaction; timeText: string }

export const WalletEntryRow = memo(function WalletEntryRow({ entry, timeText }: Props): ReactElement {
	const language = useLanguage()
	return (
		<ListRow
			title={entry.title[language]}
			subtitle={joinDetails(entry.subtitle[language], timeText)}
			leading={<IllustrationTile name={entry.illustration} />}
			trailing={<SignedAmount amountMinor={entry.amountMinor} currency={entry.currency} />}
		/>
	)
})
