import { type HandlerInput, usersCollection } from "@najma/domain"
import type { UserContext } from "../core/context"
import { runLifecycleHooks } from "../lifecycle"
import { deleteMedia, getOwnMedia } from "../media/mediaFiles"

export async function updateProfile(
	input: HandlerInput<"updateProfile">,
	context: UserContext,
): Promise<void> {
	const { caller, database } = context
	const user = await database.runTransaction(async (transaction) => {
		if (input.photoUrl) await getOwnMedia(transaction, caller.id, input.photoUrl, "profilePhoto")
		transaction.update(usersCollection, caller.id, input)
		return transaction.get(usersCollection, caller.id)
	})
	await runLifecycleHooks("onUserUpdate", context, user)
	if (caller.photoUrl && caller.photoUrl !== user.photoUrl) await deleteMedia(context, caller.photoUrl)
}
