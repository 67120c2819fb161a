import { formatPercent, getFirstName, isolateLeftToRight, type ReportComments } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import type { ReportCardCheck } from "../../hooks/certificates/useReportCardCheck"
import { useSubjectNames } from "../../hooks/certificates/useSubjectNames"
import { useLocale } from "../../hooks/useLocale"
import type { ZodForm } from "../../hooks/useZodForm"
import { TextField } from "../form/TextField"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import { CheckRow } from "../ui/CheckRow"
import { Icon } from "../ui/Icon"
import { IconButton } from "../ui/IconButton"
import { Column, Row } from "../ui/Layout"
import { ListRow } from "../ui/ListRow"

type Props = Pick<ZodForm<ReportComments, ReportComments>, "control" | "setFocus" | "setValue"> & {
	student: ReportCardCheck["students"][number]
	isSelected: boolean
	onChange: (childId: string, isSelected: boolean) => void
}

export const ReportCardRow = memo(function ReportCardRow({
	student,
	control,
	setFocus,
	setValue,
	isSelected,
	onChange,
}: Props): ReactElement {
	const { t } = useLocale()
	const fieldName = `commentsByChildId.${student.id}` as const
	const hasCommentField = useWatch({ control, name: fieldName }) !== undefined
	const incompleteSubjects = useSubjectNames(student.incompleteSubjectIds)
	const commentLabel = t("certificates.reportCards.commentFor", { name: getFirstName(student.name) })
	const avatar = <Avatar person={student} size={40} />

	if (student.meanPercent === null) {
		return (
			<ListRow
				title={student.name}
				titleColor="textSecondary"
				subtitle={t("certificates.reportCards.noMarks")}
				leading={avatar}
			/>
		)
	}
	return (
		<Column>
			<Row gap="sm">
				<Column fill>
					<CheckRow
						label={student.name}
						description={t("certificates.reportCards.average", {
							percent: isolateLeftToRight(formatPercent(student.meanPercent)),
						})}
						leading={avatar}
						isChecked={isSelected}
						onChange={(isChecked) => onChange(student.id, isChecked)}
					/>
				</Column>
				<IconButton
					icon="chatbox-ellipses-outline"
					variant={hasCommentField ? "secondary" : "muted"}
					accessibilityLabel={t("certificates.reportCards.addComment", { name: student.name })}
					onPress={() => (hasCommentField ? setFocus(fieldName) : setValue(fieldName, ""))}
				/>
			</Row>
			{incompleteSubjects !== "" && (
				<Row gap="xs" style={styles.detail}>
					<Icon name="alert-circle" size={16} color="orange" />
					<AppText size="small" color="orange">
						{t("certificates.reportCards.missing", { subjects: incompleteSubjects })}
					</AppText>
				</Row>
			)}
			{hasCommentField && (
				<Column style={styles.detail}>
					<TextField
						multiline
						autoFocus
						control={control}
						name={fieldName}
						label={commentLabel}
						hint={t("certificates.reportCards.commentHint")}
					/>
				</Column>
			)}
		</Column>
	)
})

const styles = StyleSheet.create({ detail: { paddingBottom: theme.spacing.md } })
