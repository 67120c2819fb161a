import { type Child, getMilestoneProgress, type MilestoneProgress } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useCertificateSummary } from "../../hooks/certificates/useCertificates"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Column, Row } from "../ui/Layout"
import { ProgressBar } from "../ui/ProgressBar"
import { RowGroup } from "../ui/RowGroup"
import { IllustrationTile } from "../ui/Tile"

function MilestoneRow({ milestone, count }: MilestoneProgress): ReactElement {
	const { t } = useLocale()
	const title = t("certificates.milestones.next", {
		title: t(`certificates.achievements.${milestone.id}.title`),
	})
	return (
		<Row style={styles.row}>
			<IllustrationTile name={milestone.emblem} tone="violet" />
			<Column fill gap="xs">
				<AppText bold>{title}</AppText>
				<ProgressBar value={count} max={milestone.target} color="chartViolet" accessibilityLabel={title} />
				<AppText size="small" color="textSecondary">
					{t(`certificates.milestones.${milestone.type}Left`, { count: milestone.target - count })}
				</AppText>
			</Column>
		</Row>
	)
}

/** Progress toward the next task and streak achievements. It renders nothing once all are earned. */
export function NextMilestones({ child }: { child: Child }): ReactElement | null {
	const { data: summary } = useCertificateSummary(child)
	const rows = summary ? getMilestoneProgress(child, summary.milestones) : []
	if (rows.length === 0) return null

	return (
		<RowGroup>
			{rows.map((progress) => (
				<MilestoneRow key={progress.milestone.id} {...progress} />
			))}
		</RowGroup>
	)
}

const styles = StyleSheet.create({ row: { paddingVertical: theme.spacing.md } })
