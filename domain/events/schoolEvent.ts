import * as z from "zod"
import { defineCollection } from "../common/collections"
import { DAY_MS } from "../common/dates"
import { noteSchema, titleSchema } from "../common/fields"
import { illustrationSchema } from "../common/illustrations"
import { childScopeSchema } from "../family/child"
import { slotTimesSchema, timeSlotSchema } from "./timeSlot"

export const MAX_EVENT_CAPACITY = 1000
export const EVENT_REMINDER_LEAD_TIME_MS = DAY_MS

export const eventCapacitySchema = z.int().min(1).max(MAX_EVENT_CAPACITY)

/** The form and the operation each add `capacity`, which the form holds as text. */
export const eventDetailsSchema = slotTimesSchema.safeExtend({
	title: titleSchema,
	illustration: illustrationSchema,
	location: titleSchema,
	description: noteSchema,
})

export const eventDraftSchema = eventDetailsSchema.safeExtend({ capacity: eventCapacitySchema })
export type EventDraft = z.infer<typeof eventDraftSchema>

/** Every family at the school reads an event, so it holds a count and no child's id. */
const schoolEventSchema = timeSlotSchema.extend({
	title: z.string(),
	illustration: illustrationSchema,
	location: z.string(),
	description: z.string(),
	capacity: z.int(),
	registeredCount: z.int(),
})
export type SchoolEvent = z.infer<typeof schoolEventSchema>
export const eventsCollection = defineCollection("events", schoolEventSchema)

const eventRegistrationSchema = childScopeSchema.extend({
	id: z.string(),
	eventId: z.string(),
	name: z.string(),
	photoUrl: z.string().nullable(),
	createdAt: z.string(),
})
export type EventRegistration = z.infer<typeof eventRegistrationSchema>
export const eventRegistrationsCollection = defineCollection("eventRegistrations", eventRegistrationSchema)

export function getEventRegistrationId(eventId: string, childId: string): string {
	return `${eventId}_${childId}`
}

export function countFreeSeats({ capacity, registeredCount }: SchoolEvent): number {
	return capacity - registeredCount
}
