import { buildDraftWording, type HandlerInput } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { enqueueRendering } from "./certificateJobs"
import { addBatch } from "./schoolDocuments"

export function issueCertificates(
	input: HandlerInput<"issueCertificates">,
	{ database, caller }: StaffContext,
): Promise<void> {
	const { requestId, grade, childIds } = input
	const wording = buildDraftWording(input)
	const documents = childIds.map((childId) => ({ childId, wording }))

	return database.runTransaction(async (transaction) => {
		const certificates = await addBatch(transaction, caller, { requestId, grade, documents })
		if (certificates) enqueueRendering(transaction, certificates)
	})
}
