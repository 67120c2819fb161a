import type { BehaviourNote } from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { HeroCard } from "../ui/Card"
import { Column, Row } from "../ui/Layout"
import { ProgressBar } from "../ui/ProgressBar"
import { IllustrationTile } from "../ui/Tile"

const SUMMARY_NOTE_COUNT = 10

/** The proportion of positive notes among the latest ones. `notes` is ordered newest first. */
export function BehaviourSummaryCard({ notes }: { notes: BehaviourNote[] }): ReactElement {
	const { t } = useLocale()
	const latestNotes = notes.slice(0, SUMMARY_NOTE_COUNT)
	const positiveCount = latestNotes.filter(({ kind }) => kind === "positive").length
	const summary = t("academics.behaviour.summary", { positiveCount, noteCount: latestNotes.length })

	return (
		<HeroCard>
			<Row accessible>
				<Column fill>
					<AppText size="small" color="textInverseSecondary">
						{t("academics.behaviour.latestNotes")}
					</AppText>
					<AppText bold size="title" color="textInverse">
						{summary}
					</AppText>
				</Column>
				<IllustrationTile name="seedling" tone="green" size={56} />
			</Row>
			<ProgressBar
				value={positiveCount}
				max={latestNotes.length}
				color="moneyProgress"
				isOnInverse
				accessibilityLabel={summary}
			/>
		</HeroCard>
	)
}
