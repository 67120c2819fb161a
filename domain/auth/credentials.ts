import * as z from "zod"
import { emailSchema, nameSchema, phoneSchema } from "../common/fields"

const MIN_PASSWORD_LENGTH = 8
const MAX_PASSWORD_LENGTH = 128

const newPasswordSchema = z
	.string()
	.min(MIN_PASSWORD_LENGTH, `auth.validation.password:${MIN_PASSWORD_LENGTH}`)
	.max(MAX_PASSWORD_LENGTH)

export const signUpRoleSchema = z.enum(["parent", "staff"])
export type SignUpRole = z.infer<typeof signUpRoleSchema>

export const contactDetailsSchema = z.object({ name: nameSchema, phone: phoneSchema })

/** What a profile needs besides the email, which Firebase Auth holds. */
export const signUpDraftSchema = contactDetailsSchema.extend({ role: signUpRoleSchema })
export type SignUpDraft = z.infer<typeof signUpDraftSchema>

export const signUpSchema = signUpDraftSchema.extend({
	email: emailSchema,
	password: newPasswordSchema,
	hasAcceptedTerms: z.boolean().refine((hasAccepted) => hasAccepted, "auth.validation.terms"),
})
export type SignUpValues = z.infer<typeof signUpSchema>

export const reauthenticationSchema = z.object({ password: z.string().min(1) })
export const signInSchema = reauthenticationSchema.extend({ email: emailSchema })
export const passwordChangeSchema = reauthenticationSchema.extend({ newPassword: newPasswordSchema })
export const passwordResetSchema = z.object({ email: emailSchema })
