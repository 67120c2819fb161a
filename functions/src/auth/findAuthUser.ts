import type { Auth, UserRecord } from "firebase-admin/auth"

/** Returns null for a deleted user. A client can delete its own, and its token stays valid for up to an hour. */
export async function findAuthUser(auth: Auth, uid: string): Promise<UserRecord | null> {
	const { users } = await auth.getUsers([{ uid }])
	return users[0] ?? null
}
