import * as z from "zod"
import { defineCollection } from "../common/collections"
import { MINUTE_MS } from "../common/dates"
import { createCodeSchema, requestIdSchema } from "../common/fields"

export const LOGIN_CODE_LENGTH = 6
export const LOGIN_CODE_LIFETIME_MS = 10 * MINUTE_MS

/** A child's latest sign-in code. It has the child's id, so a new code replaces the previous one. */
const loginCodeSchema = z.object({
	id: z.string(),
	familyId: z.string(),
	loginCode: z.string(),
	/** "awaitingOwner" and "allowed" occur only while wrong codes exceed the project-wide limit. */
	status: z.enum(["issued", "awaitingOwner", "allowed", "used"]),
	/** The first sign-in request that presented the code. No other request can use it. */
	requestId: z.string().nullable(),
	expiresAt: z.string(),
})
export type LoginCode = z.infer<typeof loginCodeSchema>
export const loginCodesCollection = defineCollection("loginCodes", loginCodeSchema)

export const CHILD_LOGIN_CALLABLE = "childLogin"

export const childLoginInputSchema = z.object({
	code: createCodeSchema(LOGIN_CODE_LENGTH),
	requestId: requestIdSchema,
})
export type ChildLoginInput = z.infer<typeof childLoginInputSchema>

/** `token` is null while the owner has yet to allow the sign-in; the app then repeats the same request. */
export type ChildLoginOutput = { token: string | null }

export function hasCodeExpired({ expiresAt }: { expiresAt: string }, now: Date): boolean {
	return Date.parse(expiresAt) <= now.getTime()
}
