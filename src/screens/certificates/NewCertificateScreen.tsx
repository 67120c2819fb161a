import {
	buildTemplateDraft,
	CERTIFICATE_TEMPLATES,
	type CertificateDraft,
	hasTemplateWording,
	newCertificateSchema,
	type Student,
} from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { useWatch } from "react-hook-form"
import { Keyboard } from "react-native"
import { type DraftPreview, PreviewSheet } from "../../components/certificates/PreviewSheet"
import { TemplatePicker } from "../../components/certificates/TemplatePicker"
import { WordingFields } from "../../components/certificates/WordingFields"
import { FormScreen } from "../../components/form/FormScreen"
import { GradeStudentsGate } from "../../components/school/GradeStudentsGate"
import { StudentChecklistField } from "../../components/school/StudentChecklistField"
import { ConfirmSheet } from "../../components/ui/ConfirmSheet"
import { IconButton } from "../../components/ui/IconButton"
import { ListRow } from "../../components/ui/ListRow"
import { RowGroup } from "../../components/ui/RowGroup"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useRequestId } from "../../hooks/useRequestId"
import { useZodForm } from "../../hooks/useZodForm"

function NewCertificateForm({ grade, students }: { grade: string; students: Student[] }): ReactElement {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()
	const [isEditingWording, setIsEditingWording] = useState(false)
	const [unconfirmedDraft, setUnconfirmedDraft] = useState<CertificateDraft | null>(null)
	const [preview, setPreview] = useState<DraftPreview | null>(null)

	const form = useZodForm({
		schema: newCertificateSchema,
		defaultValues: { ...buildTemplateDraft(CERTIFICATE_TEMPLATES[0]), childIds: [] },
		async onSubmit(values) {
			Keyboard.dismiss()
			setPreview(await callFunction("previewCertificate", values))
		},
	})
	const [emblem, title, citation] = useWatch({ control: form.control, name: ["emblem", "title", "citation"] })
	const recipientCount = useWatch({ control: form.control, name: "childIds" }).length

	function replaceWording(draft: CertificateDraft): void {
		form.setValue("title", draft.title)
		form.setValue("citation", draft.citation)
		form.clearErrors(["title", "citation"])
	}

	function selectTemplate(draft: CertificateDraft): void {
		form.setValue("emblem", draft.emblem)
		if (hasTemplateWording(form.getValues())) replaceWording(draft)
		else setUnconfirmedDraft(draft)
	}

	async function issueCertificates(): Promise<void> {
		await callFunction("issueCertificates", { ...form.getValues(), requestId, grade })
		showSuccessToast(t("certificates.form.issued"))
		navigation.goBack()
	}

	return (
		<FormScreen
			title={t("certificates.issued.newCertificate")}
			form={form}
			submitLabel={t(`certificates.form.${recipientCount > 0 ? "preview" : "chooseStudents"}`)}
			confirmsDiscard={preview === null}
		>
			<TemplatePicker selectedEmblem={emblem} onSelect={selectTemplate} />
			{isEditingWording ? (
				<WordingFields control={form.control} />
			) : (
				<RowGroup>
					<ListRow
						title={title[language]}
						subtitle={citation[language]}
						action={
							<IconButton
								icon="create-outline"
								variant="secondary"
								accessibilityLabel={t("certificates.form.editWording")}
								onPress={() => setIsEditingWording(true)}
							/>
						}
					/>
				</RowGroup>
			)}
			<StudentChecklistField
				form={form}
				name="childIds"
				label={t("certificates.form.students")}
				students={students}
			/>
			<ConfirmSheet
				isVisible={unconfirmedDraft !== null}
				title={t("certificates.form.replaceTitle")}
				message={t("certificates.form.replaceMessage")}
				confirmLabel={t("certificates.form.replace")}
				cancelLabel={t("certificates.form.keepWording")}
				onConfirm={() => unconfirmedDraft && replaceWording(unconfirmedDraft)}
				onClose={() => setUnconfirmedDraft(null)}
			/>
			<PreviewSheet
				preview={preview}
				confirmLabel={t("certificates.form.issue", { count: recipientCount })}
				onConfirm={issueCertificates}
				onClose={() => setPreview(null)}
			/>
		</FormScreen>
	)
}

export function NewCertificateScreen({ route }: StaticScreenProps<{ grade: string }>): ReactElement {
	const { t } = useLocale()
	const { grade } = route.params
	return (
		<GradeStudentsGate grade={grade} title={t("certificates.issued.newCertificate")}>
			{(students) => <NewCertificateForm grade={grade} students={students} />}
		</GradeStudentsGate>
	)
}
