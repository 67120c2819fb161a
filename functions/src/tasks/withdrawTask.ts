import { getAttemptRevision, type HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { deleteMedia } from "../media/mediaFiles"
import { getFamilyAdultIds, notifyAboutTask } from "./taskNotifications"
import { saveTask } from "./taskStore"
import { runTaskTransition } from "./taskTransition"

/** Returns a submitted task to pending and deletes the photo of that attempt. */
export async function withdrawTask(
	input: HandlerInput<"withdrawTask">,
	context: FamilyContext,
): Promise<void> {
	const withdrawnProofUrl = await runTaskTransition(
		context,
		{ ...input, type: "withdrawn" },
		async (transaction, { task, child }, submittedTask) => {
			const proofs = task.proofs.filter(({ revision }) => revision !== getAttemptRevision(submittedTask))
			await saveTask(transaction, { ...task, proofs, workDate: null })
			const adultIds = await getFamilyAdultIds(transaction, child.familyId)
			notifyAboutTask(transaction, adultIds, { kind: "taskWithdrawn", task, namedUser: child })
			return submittedTask.proofUrl
		},
	)
	if (withdrawnProofUrl) await deleteMedia(context, withdrawnProofUrl)
}
