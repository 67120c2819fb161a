import * as z from "zod"
import { idSchema, languageSchema, mediaUrlSchema } from "../common/fields"
import type { OperationContracts } from "../common/operation"
import { contactDetailsSchema, signUpDraftSchema } from "./credentials"

export const authOperations = {
	createProfile: { access: ["signedIn"], input: signUpDraftSchema.extend({ locale: languageSchema }) },
	updateProfile: {
		access: ["parent", "guardian", "staff"],
		input: contactDetailsSchema.extend({ photoUrl: mediaUrlSchema.nullable() }),
	},
	refreshClaims: { access: ["signedIn"], input: z.object({}) },
	deleteAccount: { access: ["parent", "guardian", "staff"], input: z.object({}) },
	issueLoginCode: {
		access: ["parent"],
		input: z.object({ childId: idSchema }),
		output: z.object({ loginCode: z.string() }),
	},
	decideChildLogin: { access: ["parent"], input: z.object({ childId: idSchema, isAllowed: z.boolean() }) },
	revokeChildSessions: { access: ["parent"], input: z.object({ childId: idSchema }) },
} as const satisfies OperationContracts
