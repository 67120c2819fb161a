import { AppError, buildUser, type HandlerInput, usersCollection } from "@najma/domain"
import type { IdentityContext } from "../core/context"
import { ensureOwnFamily } from "../family/ownFamily"
import { findAuthUser } from "./findAuthUser"

/** Completes a sign-up: a parent gets an empty family, and staff get no school yet. A second call changes nothing. */
export async function createProfile(
	input: HandlerInput<"createProfile">,
	{ auth, database, identity: { uid } }: IdentityContext,
): Promise<void> {
	const authUser = await findAuthUser(auth, uid)
	if (!authUser) throw new AppError("unauthenticated", `uid=${uid} has no Auth user`)
	const { email } = authUser
	if (!email) throw new AppError("permission-denied", `uid=${uid} has no email`)

	await database.runTransaction(async (transaction) => {
		if (await transaction.find(usersCollection, uid)) return

		const user = buildUser({ ...input, id: uid, email, createdAt: transaction.now.toISOString() })
		const familyId = user.role === "parent" ? await ensureOwnFamily(transaction, user) : null
		transaction.set(usersCollection, { ...user, familyId })
	})
}
