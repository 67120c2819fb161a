import * as z from "zod"
import { defineCollection } from "../common/collections"

/** The recent wrong codes of one account, of one client address or of the whole project. Server only. */
const attemptCounterSchema = z.object({
	id: z.string(),
	/** Oldest first. */
	failureInstants: z.array(z.string()),
	expiresAt: z.string(),
})
export type AttemptCounter = z.infer<typeof attemptCounterSchema>
export const attemptCountersCollection = defineCollection("attemptCounters", attemptCounterSchema)
