import { getRewardAmounts, getTaskProgress, joinDetails, sumRewardStars } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import type { TaskListRow } from "../../hooks/tasks/useTaskList"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Row } from "../ui/Layout"
import { Pill } from "../ui/Pill"

type Props = { dayLabel: string; rows: TaskListRow[] | undefined }

export function DaySummary({ dayLabel, rows = [] }: Props): ReactElement {
	const { t } = useLocale()
	const tasks = rows.filter((row) => "status" in row)
	const progress = { ...getTaskProgress(tasks), totalCount: rows.length }
	const starCount = sumRewardStars(tasks.filter(({ status }) => status === "approved").map(getRewardAmounts))

	return (
		<Row justify="space-between" style={styles.row}>
			<AppText role="heading" bold>
				{joinDetails(dayLabel, progress.totalCount > 0 && t("tasks.doneOfTotal", progress))}
			</AppText>
			{starCount > 0 && (
				<Pill tone="gold" illustration="star" label={t("tasks.list.earned", { starCount })} />
			)}
		</Row>
	)
}

const styles = StyleSheet.create({ row: { minHeight: 28, paddingHorizontal: theme.spacing.xs } })
