import { buildUploadWording, type HandlerInput, uploadDetailsSchema } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { enqueueFileDeletion } from "./certificateJobs"
import { runFileSession } from "./fileSession"
import { publishCertificate } from "./publishCertificate"
import { saveUploadedFile } from "./saveUploadedFile"
import { getManagedCertificate } from "./schoolDocuments"
import { supersedeCertificate } from "./supersedeCertificate"

export async function correctUploadedCertificate(
	input: HandlerInput<"correctUploadedCertificate">,
	context: StaffContext,
): Promise<void> {
	const { database, caller } = context
	const certificate = await getManagedCertificate(database, caller, input.certificateId)
	const wording = buildUploadWording(
		uploadDetailsSchema.parse({ kind: certificate.kind, title: input.title }),
	)

	await runFileSession(context, certificate, async (saveFile) => {
		const newFiles = input.file && (await saveUploadedFile(context, input.file, saveFile))
		await database.runTransaction(async (transaction) => {
			const correctedCertificate = await supersedeCertificate(transaction, caller, input, wording)
			if (newFiles) enqueueFileDeletion(transaction, [correctedCertificate])
			await publishCertificate(transaction, correctedCertificate, newFiles ?? correctedCertificate.files)
		})
		return true
	})
}
