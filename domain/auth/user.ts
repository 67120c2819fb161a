import * as z from "zod"
import { defineCollection } from "../common/collections"
import { languageSchema } from "../common/fields"
import { currencyCodeSchema } from "../common/money"

export const roleSchema = z.enum(["parent", "guardian", "child", "staff"])
export type Role = z.infer<typeof roleSchema>

export const PERMISSIONS = ["admin", "teacher", "clerk", "librarian", "dismissal"] as const
export const permissionSchema = z.enum(PERMISSIONS)
export type Permission = z.infer<typeof permissionSchema>

/** The id is the Firebase Auth uid; a child's uid is the child's id. A user writes only `locale` and `currency`. */
const userSchema = z.object({
	id: z.string(),
	role: roleSchema,
	name: z.string(),
	email: z.string().nullable(),
	phone: z.string().nullable(),
	photoUrl: z.string().nullable(),
	locale: languageSchema,
	/** The display currency; null shows each amount in its settlement currency. */
	currency: currencyCodeSchema.nullable(),
	familyId: z.string().nullable(),
	/** The schools with a confirmed enrollment: the family's for an adult, their own for a child. */
	enrolledSchoolIds: z.array(z.string()),
	/** Staff only. Staff with a school and no permission are waiting for approval. */
	schoolId: z.string().nullable(),
	permissions: z.array(permissionSchema),
	/** The grades that a teacher teaches. */
	grades: z.array(z.string()),
	/** A child's token is valid only while its claim of this name equals this value. */
	sessionVersion: z.int(),
	createdAt: z.string(),
})
export type User = z.infer<typeof userSchema>
export const usersCollection = defineCollection("users", userSchema)

export type FamilyUser = User & { familyId: string }
export type StaffUser = User & { schoolId: string }
type Claims = Pick<User, "role" | "familyId" | "schoolId">

export function buildUser(
	fields: Pick<User, "id" | "role" | "name" | "locale" | "createdAt"> & Partial<User>,
): User {
	return {
		email: null,
		phone: null,
		photoUrl: null,
		currency: null,
		familyId: null,
		enrolledSchoolIds: [],
		schoolId: null,
		permissions: [],
		grades: [],
		sessionVersion: 0,
		...fields,
	}
}

export function getClaims({ role, familyId, schoolId }: User): Claims {
	return { role, familyId, schoolId }
}

/** True when a token's claims equal the server-written fields of `user`. */
export function hasCurrentClaims(user: User, tokenClaims: Record<string, unknown>): boolean {
	return Object.entries(getClaims(user)).every(([name, value]) => (tokenClaims[name] ?? null) === value)
}

/** True for an administrator, and for a teacher of `grade`. */
export function canManageGrade(user: User, grade: string): boolean {
	return (
		user.permissions.includes("admin") ||
		(user.permissions.includes("teacher") && user.grades.includes(grade))
	)
}
