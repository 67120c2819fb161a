import type { IllustrationName } from "@najma/domain"
import type { ReactElement } from "react"
import type { LiveResult } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { ListRow } from "./ListRow"
import { IllustrationTile } from "./Tile"

type Props = {
	illustration: IllustrationName
	title: string
	summary: LiveResult<string>
	onPress: () => void
}

/** A link whose subtitle is a live summary, such as "3 waiting", or says that the summary failed to load. */
export function SummaryRow({ illustration, summary, ...rowProps }: Props): ReactElement {
	const { t } = useLocale()

	return (
		<ListRow
			{...rowProps}
			subtitle={summary.error ? t("common.state.errorTitle") : summary.data}
			leading={<IllustrationTile name={illustration} />}
		/>
	)
}
