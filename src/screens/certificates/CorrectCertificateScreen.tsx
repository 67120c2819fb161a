import {
	type Certificate,
	certificateDraftSchema,
	type CitationBody,
	reportCorrectionSchema,
	type TableBody,
	uploadCorrectionSchema,
} from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import type { FieldValues } from "react-hook-form"
import { KIND_TONES } from "../../components/certificates/appearance"
import { FILE_FIELD_BY_ERROR_CODE, FileField } from "../../components/certificates/FileField"
import { WordingFields } from "../../components/certificates/WordingFields"
import { FormScreen } from "../../components/form/FormScreen"
import { TextField } from "../../components/form/TextField"
import { ListRow } from "../../components/ui/ListRow"
import { Notice } from "../../components/ui/Notice"
import { RowGroup } from "../../components/ui/RowGroup"
import { IllustrationTile } from "../../components/ui/Tile"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm, type ZodForm } from "../../hooks/useZodForm"

type CorrectionProps = { certificate: Certificate; onCorrected: () => void }
type FormProps<Values extends FieldValues> = {
	certificate: Certificate
	form: ZodForm<Values, Values>
	children: ReactNode
}

function getRevisionReference({ id, revision }: Certificate): { certificateId: string; revision: number } {
	return { certificateId: id, revision }
}

function CorrectionForm<Values extends FieldValues>({
	certificate,
	form,
	children,
}: FormProps<Values>): ReactElement {
	const { t, language } = useLocale()
	return (
		<FormScreen
			title={t("certificates.correction.title")}
			form={form}
			submitLabel={t("certificates.correction.submit")}
		>
			<RowGroup>
				<ListRow
					title={certificate.title[language]}
					subtitle={certificate.childName}
					leading={<IllustrationTile name={certificate.emblem} tone={KIND_TONES[certificate.kind]} />}
				/>
			</RowGroup>
			<Notice message={t("certificates.correction.hint", { name: certificate.childName })} />
			{children}
		</FormScreen>
	)
}

function CitationCorrection({
	certificate,
	body,
	onCorrected,
}: CorrectionProps & { body: CitationBody }): ReactElement {
	const callFunction = useCallFunction()
	const form = useZodForm({
		schema: certificateDraftSchema,
		defaultValues: { emblem: certificate.emblem, title: certificate.title, citation: body.text },
		onSubmit: (values) =>
			callFunction("correctCertificate", { ...values, ...getRevisionReference(certificate) }).then(
				onCorrected,
			),
	})
	return (
		<CorrectionForm certificate={certificate} form={form}>
			<WordingFields control={form.control} />
		</CorrectionForm>
	)
}

function ReportCorrection({
	certificate,
	body,
	onCorrected,
}: CorrectionProps & { body: TableBody }): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const form = useZodForm({
		schema: reportCorrectionSchema,
		defaultValues: { comment: body.comment },
		onSubmit: (values) =>
			callFunction("correctReportCard", { ...values, ...getRevisionReference(certificate) }).then(
				onCorrected,
			),
	})
	return (
		<CorrectionForm certificate={certificate} form={form}>
			<Notice tone="green" icon="sync" message={t("certificates.correction.reportHint")} />
			<TextField
				multiline
				control={form.control}
				name="comment"
				label={t("certificates.report.comment")}
				hint={t("certificates.reportCards.commentHint")}
			/>
		</CorrectionForm>
	)
}

function UploadCorrection({ certificate, onCorrected }: CorrectionProps): ReactElement {
	const { t, language } = useLocale()
	const callFunction = useCallFunction()
	const form = useZodForm({
		schema: uploadCorrectionSchema,
		defaultValues: { title: certificate.title[language], file: null },
		fieldsByErrorCode: FILE_FIELD_BY_ERROR_CODE,
		onSubmit: (values) =>
			callFunction("correctUploadedCertificate", { ...values, ...getRevisionReference(certificate) }).then(
				onCorrected,
			),
	})
	return (
		<CorrectionForm certificate={certificate} form={form}>
			<FileField control={form.control} name="file" placeholder={t("certificates.upload.keepFile")} />
			<TextField control={form.control} name="title" label={t("certificates.upload.title")} />
		</CorrectionForm>
	)
}

export function CorrectCertificateScreen({
	route,
}: StaticScreenProps<{ certificate: Certificate }>): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	// Not live: the correction must name the revision that the form was filled from.
	const { certificate } = route.params
	const { body } = certificate

	function closeScreen(): void {
		showSuccessToast(t("certificates.correction.done"))
		navigation.goBack()
	}

	if (body?.type === "citation")
		return <CitationCorrection certificate={certificate} body={body} onCorrected={closeScreen} />
	if (body?.type === "table")
		return <ReportCorrection certificate={certificate} body={body} onCorrected={closeScreen} />
	return <UploadCorrection certificate={certificate} onCorrected={closeScreen} />
}
