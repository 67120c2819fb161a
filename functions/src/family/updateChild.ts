import {
	childrenCollection,
	getLocalDate,
	type HandlerInput,
	requirePlausibleBirthDate,
	usersCollection,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild } from "../core/guards"
import { runLifecycleHooks } from "../lifecycle"
import { deleteMedia, getOwnMedia } from "../media/mediaFiles"

export async function updateChild(
	{ childId, ...details }: HandlerInput<"updateChild">,
	context: FamilyContext,
): Promise<void> {
	const { caller, database } = context
	const { name, birthDate, photoUrl } = details

	const previousChild = await database.runTransaction(async (transaction) => {
		const child = await getFamilyChild(transaction, caller, childId)
		requirePlausibleBirthDate(birthDate, getLocalDate(transaction.now, child.timeZone))
		if (photoUrl) await getOwnMedia(transaction, caller.id, photoUrl, "childPhoto")
		transaction.update(childrenCollection, childId, details)
		transaction.update(usersCollection, childId, { name, photoUrl })
		return child
	})
	await runLifecycleHooks("onChildUpdate", context, { ...previousChild, ...details })
	if (previousChild.photoUrl && previousChild.photoUrl !== photoUrl)
		await deleteMedia(context, previousChild.photoUrl)
}
