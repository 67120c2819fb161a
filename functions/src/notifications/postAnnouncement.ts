import {
	announcementsCollection,
	AppError,
	canPostToAudience,
	getRequestDocumentId,
	type HandlerInput,
	schoolsCollection,
	WHOLE_SCHOOL,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { requireSameRequest } from "../core/requireSameRequest"

export async function postAnnouncement(
	{ requestId, ...draft }: HandlerInput<"postAnnouncement">,
	{ caller, database }: StaffContext,
): Promise<void> {
	if (!canPostToAudience(caller, draft.audience)) {
		throw new AppError("permission-denied", `userId=${caller.id} cannot post to audience=${draft.audience}`)
	}
	const id = getRequestDocumentId(caller.id, requestId)

	await database.runTransaction(async (transaction) => {
		const [existingAnnouncement, school] = await Promise.all([
			transaction.find(announcementsCollection, id),
			transaction.get(schoolsCollection, caller.schoolId),
		])
		if (existingAnnouncement) return requireSameRequest(existingAnnouncement, draft)
		if (![WHOLE_SCHOOL, ...school.grades].includes(draft.audience)) {
			throw new AppError("not-found", `schoolId=${school.id} has no grade=${draft.audience}`)
		}
		transaction.set(announcementsCollection, {
			...draft,
			id,
			schoolId: school.id,
			authorId: caller.id,
			authorName: caller.name,
			createdAt: transaction.now.toISOString(),
		})
	})
}
