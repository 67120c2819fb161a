import * as z from "zod"
import { defineCollection } from "../common/collections"
import { localizedTextSchema } from "../common/fields"
import { illustrationSchema } from "../common/illustrations"

const approvalKindSchema = z.enum(["task", "gift", "goal", "purchase"])
export type ApprovalKind = z.infer<typeof approvalKindSchema>

/** A row of the family's approval queue. It exists only while its subject waits for a decision. */
const approvalSchema = z.object({
	id: z.string(),
	kind: approvalKindSchema,
	/** The id of the task, gift, goal or purchase. */
	refId: z.string(),
	/** The revision of the subject that a decision on this row names. */
	revision: z.int(),
	familyId: z.string(),
	childId: z.string(),
	title: localizedTextSchema,
	illustration: illustrationSchema,
	/** The reward or price; each is 0 or null when it does not apply. */
	starCount: z.int(),
	amountMinor: z.int(),
	giftName: z.string().nullable(),
	expiresAt: z.string().nullable(),
	createdAt: z.string(),
})
export type Approval = z.infer<typeof approvalSchema>
export const approvalsCollection = defineCollection("approvals", approvalSchema)
