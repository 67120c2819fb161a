import { AppError, queryStaffWithPermission, type User } from "@najma/domain"
import type { DocumentReader } from "../core/documentReader"

export function requireNoSchool({ id, schoolId }: User): void {
	if (schoolId !== null) throw new AppError("already-at-school", `userId=${id} has schoolId=${schoolId}`)
}

/** Throws "last-admin" when `user` is a school's only administrator. */
export async function requireAnotherAdmin(reader: DocumentReader, user: User): Promise<void> {
	if (user.schoolId === null || !user.permissions.includes("admin")) return
	const admins = await reader.list(queryStaffWithPermission(user.schoolId, "admin"))
	if (admins.every(({ id }) => id === user.id)) {
		throw new AppError(
			"last-admin",
			`userId=${user.id} is the only administrator of schoolId=${user.schoolId}`,
		)
	}
}
