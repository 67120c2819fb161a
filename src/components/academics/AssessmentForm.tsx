import { getTermLabel, type School } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { StyleSheet } from "react-native"
import { showSuccessToast } from "../../helpers/toasts"
import { type AssessmentSource, useAssessmentForm } from "../../hooks/academics/useAssessmentForm"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { FormScreen } from "../form/FormScreen"
import { TextField } from "../form/TextField"
import { NoStudentsState } from "../school/NoStudentsState"
import { AppText } from "../ui/AppText"
import { ConfirmSheet } from "../ui/ConfirmSheet"
import { IconButton } from "../ui/IconButton"
import { Column, Row } from "../ui/Layout"
import { Pill } from "../ui/Pill"
import { RowGroup } from "../ui/RowGroup"
import { ScoreRow } from "./ScoreRow"

/** The marks of a whole grade for one assessment. */
export function AssessmentForm({ school, ...source }: AssessmentSource & { school: School }): ReactElement {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const [isDeleting, setIsDeleting] = useState(false)
	const { assessment, students } = source
	const subject = school.subjects.find(({ id }) => id === assessment.subjectId)
	const term = school.terms.find(({ id }) => id === assessment.termId)

	function leaveWithToast(message: string): void {
		showSuccessToast(message)
		navigation.goBack()
	}

	const form = useAssessmentForm(source, () => leaveWithToast(t("academics.marks.saved")))

	async function deleteAssessment(assessmentId: string): Promise<void> {
		await callFunction("deleteAssessment", { assessmentId })
		leaveWithToast(t("academics.marks.deleted"))
	}

	const deleteButton = (
		<IconButton
			icon="trash-outline"
			accessibilityLabel={t("academics.marks.delete")}
			onPress={() => setIsDeleting(true)}
		/>
	)
	return (
		<FormScreen
			form={form}
			title={t(assessment.id ? "academics.marks.edit" : "academics.marks.add")}
			submitLabel={t("academics.marks.save")}
			confirmsDiscard={!isDeleting}
			headerActions={assessment.id !== null && deleteButton}
		>
			<Row wrap gap="sm">
				{subject && <Pill tone="violet" label={subject.name[language]} />}
				<Pill tone="pink" label={t("common.grade", { grade: assessment.grade })} />
				{term && <Pill tone="gold" label={getTermLabel(school, term, language)} />}
			</Row>
			<Row align="flex-start">
				<Column fill>
					<TextField
						control={form.control}
						name="title"
						label={t("academics.marks.name")}
						placeholder={t("academics.marks.namePlaceholder")}
					/>
				</Column>
				<Column style={styles.maxScore}>
					<TextField
						control={form.control}
						name="maxScore"
						label={t("academics.marks.maxScore")}
						kind="decimal"
						selectTextOnFocus
					/>
				</Column>
			</Row>
			<AppText size="small" color="textSecondary">
				{t("academics.marks.blankHint")}
			</AppText>
			{students.length === 0 ? (
				<NoStudentsState school={school} />
			) : (
				<RowGroup>
					{students.map((student, index) => (
						<ScoreRow key={student.id} form={form} student={student} nextStudent={students[index + 1]} />
					))}
				</RowGroup>
			)}
			<ConfirmSheet
				isVisible={isDeleting}
				title={t("academics.marks.deleteTitle", { title: assessment.title })}
				message={t("academics.marks.deleteMessage")}
				confirmLabel={t("common.delete")}
				isDestructive
				onConfirm={() => assessment.id && deleteAssessment(assessment.id)}
				onClose={() => setIsDeleting(false)}
			/>
		</FormScreen>
	)
}

const styles = StyleSheet.create({ maxScore: { width: 104 } })
