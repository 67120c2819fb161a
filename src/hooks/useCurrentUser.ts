import type { FamilyUser, StaffUser, User } from "@najma/domain"
import { createRequiredContext } from "./createRequiredContext"

export const [CurrentUserContext, useCurrentUser] = createRequiredContext<User>("CurrentUserContext")

/** The current user on a screen that only parents, guardians and children open. */
export function useFamilyUser(): FamilyUser {
	const user = useCurrentUser()
	if (user.familyId === null) throw new Error(`userId=${user.id} has no familyId`)
	return user as FamilyUser
}

/** The current user on a screen that only a school's staff open. */
export function useStaffUser(): StaffUser {
	const user = useCurrentUser()
	if (user.schoolId === null) throw new Error(`userId=${user.id} has no schoolId`)
	return user as StaffUser
}
