import { buildUploadWording, getChildScope, type HandlerInput } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { runFileSession } from "./fileSession"
import { publishCertificate } from "./publishCertificate"
import { saveUploadedFile } from "./saveUploadedFile"
import { addBatch, getRecipient } from "./schoolDocuments"

export async function uploadCertificate(
	input: HandlerInput<"uploadCertificate">,
	context: StaffContext,
): Promise<void> {
	const { database, caller } = context
	const { requestId, grade, childId, file } = input
	const student = await getRecipient(database, caller, childId, grade)
	const documents = [{ childId, wording: buildUploadWording(input) }]

	await runFileSession(context, getChildScope(student), async (saveFile) => {
		const files = await saveUploadedFile(context, file, saveFile)
		return database.runTransaction(async (transaction) => {
			const [certificate] = (await addBatch(transaction, caller, { requestId, grade, documents })) ?? []
			if (!certificate) return false
			await publishCertificate(transaction, certificate, files)
			return true
		})
	})
}
