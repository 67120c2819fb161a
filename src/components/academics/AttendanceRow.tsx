import { type AbsenceNote, ATTENDANCE_STATUSES, type AttendanceStatus, type Student } from "@najma/domain"
import * as Haptics from "expo-haptics"
import { memo, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Icon } from "../ui/Icon"
import { Row } from "../ui/Layout"
import { Touchable } from "../ui/Touchable"
import { getStatusStyle } from "./attendanceStyles"
import { RosterRow } from "./RosterRow"

type OptionProps = { status: AttendanceStatus; isSelected: boolean; onPress: () => void }

function StatusOption({ status, isSelected, onPress }: OptionProps): ReactElement {
	const { t } = useLocale()
	const { tone, icon } = getStatusStyle(status)
	const { fill, text } = theme.tones[tone]
	return (
		<Touchable
			role="radio"
			aria-label={t(`academics.statuses.${status}`)}
			aria-checked={isSelected}
			onPress={onPress}
			style={[styles.option, { backgroundColor: fill, borderColor: isSelected ? text : fill }]}
		>
			<Icon name={icon} size={18} color={tone} />
			<AppText bold size="caption" color={tone} numberOfLines={1} adjustsFontSizeToFit>
				{t(`academics.statuses.${status}`)}
			</AppText>
		</Touchable>
	)
}

type Props = {
	student: Student
	absenceNote: AbsenceNote | null
	status: AttendanceStatus | null
	isExpanded: boolean
	onChangeStatus: (childId: string, status: AttendanceStatus) => void
	onChangeExpandedId: (childId: string | null) => void
}

/** The first tap marks a present student absent, the usual exception, and shows the other statuses. */
export const AttendanceRow = memo(function AttendanceRow({
	student,
	absenceNote,
	status,
	isExpanded,
	onChangeStatus,
	onChangeExpandedId,
}: Props): ReactElement {
	const { t } = useLocale()
	const { tone, icon } = getStatusStyle(status)
	const statusText = t(`academics.statuses.${status ?? "none"}`)

	function toggleOptions(): void {
		void Haptics.selectionAsync()
		if (!isExpanded && status === "present") onChangeStatus(student.id, "absent")
		onChangeExpandedId(isExpanded ? null : student.id)
	}

	function selectStatus(nextStatus: AttendanceStatus): void {
		onChangeStatus(student.id, nextStatus)
		onChangeExpandedId(null)
	}

	const statusButton = (
		<Touchable
			aria-label={`${student.name}: ${statusText}`}
			aria-expanded={isExpanded}
			onPress={toggleOptions}
			style={[styles.button, { backgroundColor: theme.tones[tone].fill }]}
		>
			<Icon name={icon} size={16} color={tone} />
			<AppText bold size="small" color={tone}>
				{statusText}
			</AppText>
		</Touchable>
	)
	return (
		<>
			<RosterRow student={student} absenceNote={absenceNote} action={statusButton} />
			{isExpanded && (
				<Row role="radiogroup" gap="xs" style={styles.options}>
					{ATTENDANCE_STATUSES.map((option) => (
						<StatusOption
							key={option}
							status={option}
							isSelected={option === status}
							onPress={() => selectStatus(option)}
						/>
					))}
				</Row>
			)}
		</>
	)
})

const styles = StyleSheet.create({
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: theme.spacing.xs,
		minWidth: 100,
		minHeight: theme.size.touchTarget,
		paddingHorizontal: theme.spacing.md,
		borderRadius: theme.radius.pill,
	},
	options: { paddingBottom: theme.spacing.md },
	option: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		minHeight: theme.size.button,
		borderRadius: theme.radius.tile,
		borderWidth: 1.5,
	},
})
