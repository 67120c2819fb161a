import { getRewardAmounts, getTaskProgress, joinDetails, sumRewardStars, type Task } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Row } from "../ui/Layout"
import { Pill } from "../ui/Pill"

type Props = { dayLabel: string; tasks: Task[] | undefined }

export function DaySummary({ dayLabel, tasks }: Props): ReactElement {
	const { t } = useLocale()
	const progress = getTaskProgress(tasks ?? [])
	const starCount = sumRewardStars(
		(tasks ?? []).filter(({ status }) => status === "approved").map(getRewardAmounts),
	)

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
