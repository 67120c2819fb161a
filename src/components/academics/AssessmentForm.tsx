import { getTermLabel, type School } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { showSuccessToast } from "../../helpers/toasts"
import { type AssessmentSource, useAssessmentForm } from "../../hooks/academics/useAssessmentForm"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { DeletableFormScreen } from "../form/DeletableFormScreen"
import { TextField } from "../form/TextField"
import { NoStudentsState } from "../school/NoStudentsState"
import { AppText } from "../ui/AppText"
import type { Deletion } from "../ui/DeleteButton"
import { Column, Row } from "../ui/Layout"
import { Pill } from "../ui/Pill"
import { RowGroup } from "../ui/RowGroup"
import { ScoreRow } from "./ScoreRow"

/** The marks of a whole grade for one assessment. */
export function AssessmentForm({ school, ...source }: AssessmentSource & { school: School }): ReactElement {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const { assessment, students } = source
	const subject = school.subjects.find(({ id }) => id === assessment.subjectId)
	const term = school.terms.find(({ id }) => id === assessment.termId)

	function closeScreenWithToast(message: string): void {
		showSuccessToast(message)
		navigation.goBack()
	}

	const form = useAssessmentForm(source, () => closeScreenWithToast(t("academics.marks.saved")))

	async function deleteAssessment(assessmentId: string): Promise<void> {
		await callFunction("deleteAssessment", { assessmentId })
		closeScreenWithToast(t("academics.marks.deleted"))
	}

	function buildDeletion(assessmentId: string): Deletion {
		return {
			label: t("academics.marks.delete"),
			title: t("academics.marks.deleteTitle", { title: assessment.title }),
			message: t("academics.marks.deleteMessage"),
			onDelete: () => deleteAssessment(assessmentId),
		}
	}
	return (
		<DeletableFormScreen
			form={form}
			title={t(assessment.id ? "academics.marks.edit" : "academics.marks.add")}
			submitLabel={t("academics.marks.save")}
			deletion={assessment.id === null ? null : buildDeletion(assessment.id)}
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
				<NoStudentsState isCompact school={school} />
			) : (
				<RowGroup>
					{students.map((student, index) => (
						<ScoreRow
							key={student.id}
							control={form.control}
							setFocus={form.setFocus}
							student={student}
							nextStudentId={students[index + 1]?.id}
						/>
					))}
				</RowGroup>
			)}
		</DeletableFormScreen>
	)
}

const styles = StyleSheet.create({ maxScore: { width: 104 } })
