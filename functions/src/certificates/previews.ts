// A preview is the page that issuing would draw for the first child. Nothing is stored.
import {
	buildDraftWording,
	type CertificateWording,
	type HandlerInput,
	type OperationOutput,
	type Student,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolTerm, loadReportCardWording } from "./reportCards"
import { buildSchoolContent, getRecipient } from "./schoolDocuments"

type Preview = OperationOutput<"previewCertificate">

function getFirstRecipient({ database, caller }: StaffContext, [childId]: string[]): Promise<Student> {
	if (childId === undefined) throw new Error("childIds is empty")
	return getRecipient(database, caller, childId)
}

async function renderDraft(
	{ database, caller, clock }: StaffContext,
	student: Student,
	wording: CertificateWording,
): Promise<Preview> {
	const { renderPreview } = await import("./drawing/renderFiles")
	const content = {
		...(await buildSchoolContent(database, caller, student, wording, clock.getNow())),
		reference: "",
	}
	const [en, ar] = await Promise.all([renderPreview(content, "en"), renderPreview(content, "ar")])
	return { childName: student.name, jpegBase64: { en: en.toString("base64"), ar: ar.toString("base64") } }
}

export async function previewCertificate(
	input: HandlerInput<"previewCertificate">,
	context: StaffContext,
): Promise<Preview> {
	const student = await getFirstRecipient(context, input.childIds)
	return renderDraft(context, student, buildDraftWording(input))
}

export async function previewReportCard(
	{ childIds, termId, commentsByChildId }: HandlerInput<"previewReportCard">,
	context: StaffContext,
): Promise<Preview> {
	const { database, caller } = context
	const [student, schoolTerm] = await Promise.all([
		getFirstRecipient(context, childIds),
		getSchoolTerm(database, caller.schoolId, termId),
	])
	const wording = await loadReportCardWording(database, schoolTerm, student, commentsByChildId[student.id])
	return renderDraft(context, student, wording)
}
