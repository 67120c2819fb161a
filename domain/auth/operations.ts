import * as z from "zod"
import { languageSchema, mediaUrlSchema, nameSchema, phoneSchema } from "../common/fields"
import type { OperationContracts } from "../common/operation"

export const signUpRoleSchema = z.enum(["parent", "staff"])
export type SignUpRole = z.infer<typeof signUpRoleSchema>

export const contactDetailsSchema = z.object({ name: nameSchema, phone: phoneSchema })

export const authOperations = {
	createProfile: {
		access: ["signedIn"],
		input: contactDetailsSchema.extend({ role: signUpRoleSchema, locale: languageSchema }),
	},
	updateProfile: {
		access: ["parent", "guardian", "staff"],
		input: contactDetailsSchema.extend({ photoUrl: mediaUrlSchema.nullable() }),
	},
	refreshClaims: { access: ["signedIn"], input: z.object({}) },
} as const satisfies OperationContracts
