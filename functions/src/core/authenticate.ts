import { AppError, hasCurrentClaims, type User, usersCollection } from "@najma/domain"
import type { Identity } from "./context"
import type { DocumentReader } from "./documentReader"

/** Returns the profile of the token's user, unless the account is gone or the child was signed out. */
export async function getSessionUser(reader: DocumentReader, identity: Identity): Promise<User> {
	const user = await reader.find(usersCollection, identity.uid)
	if (!user) throw new AppError("unauthenticated", `uid=${identity.uid} has no profile`)
	if (user.role === "child" && identity.claims.sessionVersion !== user.sessionVersion) {
		throw new AppError("unauthenticated", `uid=${user.id}: the token's sessionVersion is revoked`)
	}
	return user
}

/** Returns the caller. A token outlives a removal by up to an hour, so its claims must match the profile. */
export async function authenticateCaller(reader: DocumentReader, identity: Identity): Promise<User> {
	const user = await getSessionUser(reader, identity)
	if (!hasCurrentClaims(user, identity.claims)) {
		throw new AppError("permission-denied", `uid=${user.id}: the token's claims differ from the profile`)
	}
	return user
}
