import {
	buildDraftWording,
	type CertificateWording,
	type HandlerInput,
	type Language,
	type OperationOutput,
	type Student,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolTerm, loadReportCardWording } from "./reportCards"
import { buildSchoolContent, getRecipient } from "./schoolDocuments"

type Preview = OperationOutput<"previewCertificate">

/** Draws the page that issuing would produce, and stores nothing. */
async function renderDraft(
	{ database, caller, clock }: StaffContext,
	student: Student,
	wording: CertificateWording,
	language: Language,
): Promise<Preview> {
	const { renderPreview } = await import("./drawing/renderFiles")
	const content = await buildSchoolContent(database, caller, student, wording, clock.getNow())
	const jpeg = await renderPreview({ ...content, reference: "" }, language)
	return { jpegBase64: jpeg.toString("base64") }
}

export async function previewCertificate(
	input: HandlerInput<"previewCertificate">,
	context: StaffContext,
): Promise<Preview> {
	const student = await getRecipient(context.database, context.caller, input.childId)
	return renderDraft(context, student, buildDraftWording(input), input.language)
}

export async function previewReportCard(
	input: HandlerInput<"previewReportCard">,
	context: StaffContext,
): Promise<Preview> {
	const { database, caller } = context
	const [student, schoolTerm] = await Promise.all([
		getRecipient(database, caller, input.childId),
		getSchoolTerm(database, caller.schoolId, input.termId),
	])
	const wording = await loadReportCardWording(database, schoolTerm, student, input.comment)
	return renderDraft(context, student, wording, input.language)
}
