import { invitationsCollection, queryFamilyChildren, queryFamilyGuardians } from "@najma/domain"
import type { ServerContext } from "../core/context"
import { runLifecycleHooks } from "../lifecycle"
import { detachGuardian } from "./guardianMembership"
import { deleteChild } from "./removeChild"

/** Removes a family's members and records, and leaves only its own document. Safe to run again. */
export async function deleteFamilyRecords(context: ServerContext, familyId: string): Promise<void> {
	const { database } = context
	await database.deleteWhere(invitationsCollection, "familyId", familyId)
	for (const guardian of await database.list(queryFamilyGuardians(familyId))) {
		await detachGuardian(context, familyId, guardian.id, "owner")
	}
	for (const child of await database.list(queryFamilyChildren(familyId))) {
		await deleteChild(context, child)
	}
	await runLifecycleHooks("onFamilyDelete", context, familyId)
}
