import {
	AppError,
	buildUser,
	familiesCollection,
	getOwnFamilyId,
	type HandlerInput,
	usersCollection,
} from "@najma/domain"
import type { IdentityContext } from "../core/context"

/** Completes a sign-up: a parent gets an empty family, and staff get no school yet. A second call changes nothing. */
export async function createProfile(
	input: HandlerInput<"createProfile">,
	{ auth, database, identity: { uid } }: IdentityContext,
): Promise<void> {
	const { email } = await auth.getUser(uid)
	if (!email) throw new AppError("permission-denied", `uid=${uid} has no email`)

	await database.runTransaction(async (transaction) => {
		if (await transaction.find(usersCollection, uid)) return

		const createdAt = transaction.now.toISOString()
		const familyId = input.role === "parent" ? getOwnFamilyId(uid) : null
		transaction.set(usersCollection, buildUser({ ...input, id: uid, email, familyId, createdAt }))
		if (familyId === null) return
		transaction.set(familiesCollection, {
			id: familyId,
			ownerId: uid,
			ownerName: input.name,
			guardianIds: [],
			childIds: [],
			subscriptionId: null,
			createdAt,
		})
	})
}
