import { type MediaKind, mediaRecordsCollection, uploadCountersCollection } from "@najma/domain"
import type { ServerContext } from "../core/context"
import type { LifecycleHooks } from "../core/lifecycleHooks"
import { deleteMedia } from "./mediaFiles"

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

async function deleteAccountMedia(context: ServerContext, { id }: { id: string }): Promise<void> {
	await deleteMediaWhere(context, "ownerId", id)
	await context.database.deleteWhere(uploadCountersCollection, "id", id)
}

export const mediaLifecycle: LifecycleHooks = {
	async onChildDelete(context, child) {
		await deleteAccountMedia(context, child)
		if (child.photoUrl) await deleteMedia(context, child.photoUrl)
	},
	onUserDelete: deleteAccountMedia,
	// A guardian's photo stays with the guardian's account.
	onFamilyDelete: (context, familyId) =>
		deleteMediaWhere(context, "familyId", familyId, { exceptKind: "profilePhoto" }),
}
