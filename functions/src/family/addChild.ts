import {
	AppError,
	buildChild,
	buildUser,
	childrenCollection,
	familiesCollection,
	getLocalDate,
	getRequestDocumentId,
	type HandlerInput,
	MAX_CHILDREN_PER_FAMILY,
	type OperationOutput,
	requirePlausibleBirthDate,
	usersCollection,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { requireSameRequest } from "../core/requireSameRequest"
import { getOwnMedia } from "../media/mediaFiles"
import { requestEnrollment } from "../school/enrollment"
import { getSchoolByJoinCode } from "../school/joinCodes"

export async function addChild(
	{ requestId, joinCode, ...details }: HandlerInput<"addChild">,
	context: FamilyContext,
): Promise<OperationOutput<"addChild">> {
	const { id: ownerId, familyId, locale } = context.caller
	const { name, birthDate, photoUrl, grade } = details
	const childId = getRequestDocumentId(ownerId, requestId)
	const school = await getSchoolByJoinCode(context, joinCode)

	await context.database.runTransaction(async (transaction) => {
		const { childIds } = await transaction.get(familiesCollection, familyId)
		if (childIds.includes(childId))
			return requireSameRequest(await transaction.get(childrenCollection, childId), {
				...details,
				schoolId: school.id,
			})
		if (childIds.length >= MAX_CHILDREN_PER_FAMILY) {
			throw new AppError("too-many-children", `familyId=${familyId} has ${childIds.length} children`, {
				limit: MAX_CHILDREN_PER_FAMILY,
			})
		}
		requirePlausibleBirthDate(birthDate, getLocalDate(transaction.now, school.timeZone))
		if (photoUrl) await getOwnMedia(transaction, ownerId, photoUrl, "childPhoto")

		const createdAt = transaction.now.toISOString()
		transaction.set(childrenCollection, buildChild(school, { ...details, id: childId, familyId, createdAt }))
		transaction.set(
			usersCollection,
			buildUser({ id: childId, role: "child", name, photoUrl, familyId, locale, createdAt }),
		)
		transaction.update(familiesCollection, familyId, { childIds: [...childIds, childId] })
		await requestEnrollment(transaction, childId, school, grade)
	})
	return { childId }
}
