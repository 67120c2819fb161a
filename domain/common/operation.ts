import type * as z from "zod"
import type { Permission, Role, User } from "../auth/user"

/**
 * Who may call an operation or open a screen. "parent" is the family's owner. "staff" is any staff account,
 * approved or not, and a permission is approved staff who hold it. "signedIn" needs no profile.
 */
export type Access = Role | Permission | "signedIn"

export type OperationContract = { access: readonly Access[]; input: z.ZodType; output?: z.ZodType }
export type OperationContracts = Record<string, OperationContract>

export function hasAccess(user: User, access: readonly Access[]): boolean {
	const grants: Access[] = ["signedIn", user.role, ...user.permissions]
	return grants.some((grant) => access.includes(grant))
}
