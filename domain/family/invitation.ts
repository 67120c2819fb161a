import * as z from "zod"
import { defineCollection } from "../common/collections"
import { DAY_MS } from "../common/dates"

/** Counts guardians and invitations together. */
export const MAX_GUARDIANS_PER_FAMILY = 8
export const INVITATION_CODE_LENGTH = 8
export const INVITATION_LIFETIME_MS = 7 * DAY_MS

/** An invitation to become a guardian. Accepting or cancelling deletes it. */
const invitationSchema = z.object({
	id: z.string(),
	familyId: z.string(),
	email: z.string(),
	code: z.string(),
	expiresAt: z.string(),
})
export type Invitation = z.infer<typeof invitationSchema>
export const invitationsCollection = defineCollection("invitations", invitationSchema)
