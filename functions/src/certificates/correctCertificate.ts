import { buildDraftWording, type HandlerInput } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { enqueueRendering } from "./certificateJobs"
import { supersedeCertificate } from "./supersedeCertificate"

export function correctCertificate(
	input: HandlerInput<"correctCertificate">,
	{ database, caller }: StaffContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const certificate = await supersedeCertificate(transaction, caller, input, buildDraftWording(input))
		enqueueRendering(transaction, [certificate])
	})
}
