import { AppError, getAttemptRevision, type HandlerInput, tasksCollection } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { deleteMedia, getOwnMedia } from "../media/mediaFiles"
import { getReferencedTask } from "./taskGuards"

/** Sets the photo of one attempt. It may arrive before the submission, or after the decision on it. */
export async function attachTaskProof(
	input: HandlerInput<"attachTaskProof">,
	context: FamilyContext,
): Promise<void> {
	const { revision, proofUrl } = input
	const replacedUrl = await context.database.runTransaction(async (transaction) => {
		const [{ task }] = await Promise.all([
			getReferencedTask(transaction, context.caller, input),
			getOwnMedia(transaction, context.caller.id, proofUrl, "taskProof"),
		])
		if (revision > task.revision + 1) {
			throw new AppError(
				"task-changed",
				`taskId=${task.id}: revision=${revision} is beyond the next revision`,
			)
		}
		transaction.update(tasksCollection, task.id, {
			proofs: [...task.proofs.filter((proof) => proof.revision !== revision), { revision, url: proofUrl }],
			proofUrl: revision === getAttemptRevision(task) ? proofUrl : task.proofUrl,
		})
		return task.proofs.find((proof) => proof.revision === revision)?.url
	})
	if (replacedUrl && replacedUrl !== proofUrl) await deleteMedia(context, replacedUrl)
}
