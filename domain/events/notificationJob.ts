import * as z from "zod"
import { defineCollection } from "../common/collections"

/** A notification about an event that has not reached every recipient yet. Server only. */
const eventNotificationJobSchema = z.object({
	id: z.string(),
	eventId: z.string(),
	kind: z.enum(["eventCreated", "eventChanged", "eventCancelled", "eventReminder"]),
	createdAt: z.string(),
})
export type EventNotificationJob = z.infer<typeof eventNotificationJobSchema>
export const eventNotificationJobsCollection = defineCollection(
	"eventNotificationJobs",
	eventNotificationJobSchema,
)
