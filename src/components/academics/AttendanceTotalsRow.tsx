import { ATTENDANCE_STATUSES, type AttendanceTotals } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Column, Row } from "../ui/Layout"
import { getStatusStyle } from "./attendanceStyles"

export function AttendanceTotalsRow({ totals }: { totals: AttendanceTotals }): ReactElement {
	const { t } = useLocale()
	return (
		<Row gap="sm" align="stretch">
			{ATTENDANCE_STATUSES.map((status) => {
				const { tone } = getStatusStyle(status)
				const label = t(`academics.statuses.${status}`)
				return (
					<Column
						key={status}
						fill
						accessible
						aria-label={`${label}: ${totals[status]}`}
						style={[styles.tile, { backgroundColor: theme.tones[tone].fill }]}
					>
						<AppText bold size="title" color={tone} align="center">
							{totals[status]}
						</AppText>
						<AppText size="caption" color={tone} align="center" numberOfLines={1} adjustsFontSizeToFit>
							{label}
						</AppText>
					</Column>
				)
			})}
		</Row>
	)
}

const styles = StyleSheet.create({
	tile: {
		paddingVertical: theme.spacing.sm,
		borderRadius: theme.radius.button,
		borderWidth: 1.5,
		borderColor: theme.colors.surface,
	},
})
