import { newUploadSchema, type Student } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { FILE_FIELD_BY_ERROR_CODE, FileField } from "../../components/certificates/FileField"
import { ChipField } from "../../components/form/ChipField"
import { FormScreen } from "../../components/form/FormScreen"
import { SelectField } from "../../components/form/SelectField"
import { TextField } from "../../components/form/TextField"
import { GradeStudentsGate } from "../../components/school/GradeStudentsGate"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useRequestId } from "../../hooks/useRequestId"
import { useZodForm } from "../../hooks/useZodForm"

function UploadForm({ grade, students }: { grade: string; students: Student[] }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()

	const form = useZodForm({
		schema: newUploadSchema,
		defaultValues: { kind: "certificate", title: "", childId: "" },
		fieldsByErrorCode: FILE_FIELD_BY_ERROR_CODE,
		async onSubmit(values) {
			await callFunction("uploadCertificate", { ...values, requestId, grade })
			showSuccessToast(t("certificates.upload.sent"))
			navigation.goBack()
		},
	})
	const kindOptions = newUploadSchema.shape.kind.options.map((kind) => ({
		value: kind,
		label: t(`certificates.kinds.${kind}`),
	}))

	return (
		<FormScreen
			title={t("certificates.issued.upload")}
			form={form}
			submitLabel={t("certificates.upload.submit")}
		>
			<FileField control={form.control} name="file" placeholder={t("certificates.upload.chooseFile")} />
			<SelectField
				control={form.control}
				name="childId"
				label={t("certificates.upload.student")}
				options={students.map(({ id, name }) => ({ value: id, label: name }))}
			/>
			<ChipField
				control={form.control}
				name="kind"
				label={t("certificates.upload.kind")}
				options={kindOptions}
			/>
			<TextField control={form.control} name="title" label={t("certificates.upload.title")} />
		</FormScreen>
	)
}

export function UploadCertificateScreen({ route }: StaticScreenProps<{ grade: string }>): ReactElement {
	const { t } = useLocale()
	const { grade } = route.params
	return (
		<GradeStudentsGate grade={grade} title={t("certificates.issued.upload")}>
			{(students) => <UploadForm grade={grade} students={students} />}
		</GradeStudentsGate>
	)
}
