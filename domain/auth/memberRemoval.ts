import * as z from "zod"
import { defineCollection } from "../common/collections"

/** The removal of a guardian or staff member whose cleanup has not finished yet. Server only. */
const memberRemovalSchema = z.object({
	id: z.string(),
	/** Holds the family or school that the member left. */
	member: z.object({ id: z.string(), familyId: z.string().nullable(), schoolId: z.string().nullable() }),
	removedAt: z.string(),
})
export type MemberRemoval = z.infer<typeof memberRemovalSchema>
export const memberRemovalsCollection = defineCollection("memberRemovals", memberRemovalSchema)
