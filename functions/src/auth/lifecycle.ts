import { type MediaKind, mediaRecordsCollection } from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { LifecycleHooks } from "../core/lifecycleHooks"
import { deleteMedia } from "../media/mediaFiles"

async function deleteMediaWhere(
	context: ServerContext,
	field: "ownerId" | "familyId",
	value: string,
	{ exceptKind }: { exceptKind?: MediaKind } = {},
): Promise<void> {
	for await (const page of context.database.listPagesWhere(mediaRecordsCollection, field, value)) {
		await Promise.all(
			page.filter(({ kind }) => kind !== exceptKind).map(({ url }) => deleteMedia(context, url)),
		)
	}
}

export const authLifecycle: LifecycleHooks = {
	async onChildDelete(context, child) {
		await deleteMediaWhere(context, "ownerId", child.id)
		if (child.photoUrl) await deleteMedia(context, child.photoUrl)
	},
	onUserDelete: (context, user) => deleteMediaWhere(context, "ownerId", user.id),
	// A guardian's photo stays with the guardian's account.
	onFamilyDelete: (context, familyId) =>
		deleteMediaWhere(context, "familyId", familyId, { exceptKind: "profilePhoto" }),
}
