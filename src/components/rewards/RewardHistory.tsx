import type { Child, IllustrationName, Query, StoredDocument } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { usePagedQuery } from "../../hooks/usePagedQuery"
import { ChildPicker } from "../family/ChildPicker"
import { SelectedChildGate } from "../family/SelectedChildGate"
import { EmptyState } from "../ui/EmptyState"
import { PagedList } from "../ui/PagedList"
import { Screen } from "../ui/Screen"

type Props<Row extends StoredDocument> = {
	subject: "stars" | "gifts" | "goals"
	emptyIllustration: IllustrationName
	buildQuery: (familyId: string, childId: string) => Query<Row>
	getInstant: (row: Row) => string
	renderRow: (row: Row) => ReactNode
	renderHeader?: (child: Child) => ReactNode
}

function HistoryList<Row extends StoredDocument>(props: Props<Row> & { child: Child }): ReactElement {
	const { child, subject, emptyIllustration, buildQuery, getInstant, renderRow, renderHeader } = props
	const { t } = useLocale()
	const { formatInstantDay } = useDateFormat(child.timeZone)
	const result = usePagedQuery(buildQuery(child.familyId, child.id))

	return (
		<PagedList
			result={result}
			header={
				<>
					<ChildPicker />
					{renderHeader?.(child)}
				</>
			}
			getSectionTitle={(row) => formatInstantDay(getInstant(row))}
			renderRow={renderRow}
			empty={
				<EmptyState
					illustration={emptyIllustration}
					satellites={["sparkles", "partyPopper"]}
					title={t(`rewards.history.${subject}EmptyTitle`)}
					message={t(`rewards.history.${subject}EmptyMessage`)}
				/>
			}
		/>
	)
}

/** A screen that pages through one of the selected child's histories, grouped by day. */
export function RewardHistory<Row extends StoredDocument>(props: Props<Row>): ReactElement {
	const { t } = useLocale()
	const title = t(`rewards.history.${props.subject}`)
	return (
		<SelectedChildGate title={title}>
			{(child) => (
				<Screen title={title} isScrollable={false}>
					<HistoryList {...props} child={child} />
				</Screen>
			)}
		</SelectedChildGate>
	)
}
