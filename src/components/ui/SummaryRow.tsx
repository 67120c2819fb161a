import type { IllustrationName } from "@najma/domain"
import type { ReactElement } from "react"
import type { LiveResult } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { ListRow } from "./ListRow"
import { Pill } from "./Pill"
import { IllustrationTile } from "./Tile"

type Props = {
	illustration: IllustrationName
	title: string
	summary: LiveResult<string>
	/** Shows the summary as an orange pill. */
	hasPendingWork?: boolean
	onPress: () => void
}

/** A link whose subtitle is a live summary, such as "3 waiting", or says that the summary failed to load. */
export function SummaryRow({
	illustration,
	summary,
	hasPendingWork = false,
	...rowProps
}: Props): ReactElement {
	const { t } = useLocale()
	const summaryText = summary.error ? t("common.state.errorTitle") : summary.data

	return (
		<ListRow
			{...rowProps}
			subtitle={hasPendingWork && summaryText ? <Pill label={summaryText} tone="orange" /> : summaryText}
			leading={<IllustrationTile name={illustration} />}
		/>
	)
}
