import { getCurrentTerm, reportCommentsSchema, type School } from "@najma/domain"
import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { type ReactElement, useCallback, useState } from "react"
import { Keyboard, StyleSheet, View } from "react-native"
import { TermPicker } from "../../components/academics/TermPicker"
import { MissingMarksNotice } from "../../components/certificates/MissingMarksNotice"
import { type DraftPreview, PreviewSheet } from "../../components/certificates/PreviewSheet"
import { ReportCardRow } from "../../components/certificates/ReportCardRow"
import { DiscardGuard } from "../../components/form/DiscardGuard"
import { Button } from "../../components/ui/Button"
import { CheckRow } from "../../components/ui/CheckRow"
import { EmptyState } from "../../components/ui/EmptyState"
import { ErrorNotice, Notice } from "../../components/ui/Notice"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { QueryView } from "../../components/ui/QueryView"
import { RowGroup } from "../../components/ui/RowGroup"
import { Screen } from "../../components/ui/Screen"
import { SectionHeader } from "../../components/ui/SectionHeader"
import { IconTile } from "../../components/ui/Tile"
import { theme } from "../../helpers/theme"
import { showSuccessToast } from "../../helpers/toasts"
import { useCertificateBatches } from "../../hooks/certificates/useBatches"
import { type ReportCardCheck, useReportCardCheck } from "../../hooks/certificates/useReportCardCheck"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { useRequestId } from "../../hooks/useRequestId"
import { useZodForm } from "../../hooks/useZodForm"

function ReportCardsForm({ school, grade }: { school: School; grade: string }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()
	const today = useToday(school.timeZone)
	const [term, setTerm] = useState(getCurrentTerm(school, today))
	const termId = term.id
	const [excludedIds, setExcludedIds] = useState<string[]>([])
	const [preview, setPreview] = useState<DraftPreview | null>(null)
	const checkResult = useReportCardCheck(grade, termId)
	const isAlreadyIssued = Boolean(useCertificateBatches(grade, termId).data?.length)

	const markedStudents = checkResult.data?.students.filter(({ meanPercent }) => meanPercent !== null) ?? []
	const childIds = markedStudents.map(({ id }) => id).filter((id) => !excludedIds.includes(id))

	const form = useZodForm({
		schema: reportCommentsSchema,
		defaultValues: { commentsByChildId: {} },
		async onSubmit(comments) {
			Keyboard.dismiss()
			setPreview(await callFunction("previewReportCard", { ...comments, termId, childIds }))
		},
	})

	const setStudentSelected = useCallback((childId: string, isSelected: boolean) => {
		setExcludedIds((ids) => (isSelected ? ids.filter((id) => id !== childId) : [...ids, childId]))
	}, [])

	async function issueReportCards(): Promise<void> {
		await callFunction("issueReportCards", { ...form.getValues(), requestId, grade, termId, childIds })
		showSuccessToast(t("certificates.form.issued"))
		navigation.goBack()
	}

	function renderStudents(check: ReportCardCheck): ReactElement {
		if (markedStudents.length === 0) {
			return (
				<EmptyState
					illustration="graduationCap"
					satellites={["pencil", "barChart"]}
					title={t("certificates.reportCards.noMarksTitle")}
					message={t("certificates.reportCards.noMarksMessage")}
					action={{
						label: t("certificates.reportCards.enterMarks"),
						onPress: () => navigation.dispatch(StackActions.replace("Marks", { grade })),
					}}
				/>
			)
		}
		return (
			<>
				{isAlreadyIssued && <Notice message={t("certificates.reportCards.alreadyIssued")} />}
				<MissingMarksNotice check={check} />
				<SectionHeader
					title={t("common.grade", { grade })}
					caption={t("common.students", { count: childIds.length })}
				/>
				<RowGroup>
					<View style={styles.selectAllRow}>
						<CheckRow
							label={t("school.students.everyone")}
							leading={<IconTile name="people" tone="pink" />}
							isChecked={childIds.length === markedStudents.length}
							onChange={(isChecked) => setExcludedIds(isChecked ? [] : childIds)}
						/>
					</View>
					{check.students.map((student) => (
						<ReportCardRow
							key={student.id}
							student={student}
							control={form.control}
							setFocus={form.setFocus}
							setValue={form.setValue}
							isSelected={childIds.includes(student.id)}
							onChange={setStudentSelected}
						/>
					))}
				</RowGroup>
				<PreviewSheet
					preview={preview}
					confirmLabel={t("certificates.reportCards.issue", { count: childIds.length })}
					onConfirm={issueReportCards}
					onClose={() => setPreview(null)}
				>
					<MissingMarksNotice check={check} />
				</PreviewSheet>
			</>
		)
	}

	const footer = markedStudents.length > 0 && !checkResult.error && (
		<>
			<ErrorNotice error={form.submitError} />
			<Button
				label={t("certificates.form.preview")}
				requiresNetwork
				disabled={childIds.length === 0}
				onPress={form.submitForm}
			/>
		</>
	)
	return (
		<Screen title={t("certificates.issued.reportCards")} footer={footer}>
			<TermPicker school={school} today={today} selectedTerm={term} onSelect={setTerm} />
			<QueryView result={checkResult}>{renderStudents}</QueryView>
			<DiscardGuard hasUnsavedChanges={form.formState.isDirty && preview === null} />
		</Screen>
	)
}

export function ReportCardsScreen({ route }: StaticScreenProps<{ grade: string }>): ReactElement {
	const { t } = useLocale()
	const schoolResult = useStaffSchool()
	return (
		<QueryScreen title={t("certificates.issued.reportCards")} result={schoolResult}>
			{(school) => <ReportCardsForm school={school} grade={route.params.grade} />}
		</QueryScreen>
	)
}

const styles = StyleSheet.create({
	// Aligns its checkbox with the students', which have a comment button beside them.
	selectAllRow: { paddingEnd: theme.size.touchTarget + theme.spacing.sm },
})
