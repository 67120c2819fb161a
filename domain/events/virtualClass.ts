import * as z from "zod"
import { defineCollection } from "../common/collections"
import { MINUTE_MS } from "../common/dates"
import { gradeNameSchema, MAX_NAME_LENGTH, titleSchema } from "../common/fields"
import { illustrationSchema } from "../common/illustrations"
import { normalizeDigits, stripBidiControls } from "../common/text"
import { isSlotClosed, slotTimesSchema, timeSlotSchema } from "./timeSlot"

/** How long before the start the meeting link is released. */
export const JOIN_LEAD_TIME_MS = 10 * MINUTE_MS

const MAX_URL_LENGTH = 2000
const SCHEMELESS_URL = /^[a-z0-9-]+\.[a-z0-9.-]+\//i
// Excludes "user@host", with which a link could pass for another site.
const HTTPS_URL = /^https:\/\/[a-z0-9-]+(\.[a-z0-9-]+)+(:\d+)?([/?#]\S*)?$/i

/** Accepts a link as meeting apps show it ("meet.example.com/abc") and as keyboards capitalise it. */
function normalizeUrl(text: string): string {
	const url = normalizeDigits(stripBidiControls(text)).trim()
	return SCHEMELESS_URL.test(url) ? `https://${url}` : url.replace(/^https:/i, "https:")
}

const meetingUrlSchema = z
	.string()
	.max(MAX_URL_LENGTH, { abort: true })
	.overwrite(normalizeUrl)
	.regex(HTTPS_URL, "events.validation.meetingUrl")

export const virtualClassDraftSchema = slotTimesSchema.safeExtend({
	title: titleSchema,
	illustration: illustrationSchema,
	grade: gradeNameSchema,
	roomName: z.string().trim().max(MAX_NAME_LENGTH),
	meetingUrl: meetingUrlSchema,
})
export type VirtualClassDraft = z.infer<typeof virtualClassDraftSchema>

const virtualClassSchema = timeSlotSchema.extend({
	grade: z.string(),
	title: z.string(),
	illustration: illustrationSchema,
	/** "" when the room has no name. */
	roomName: z.string(),
	teacherId: z.string(),
	/** Null after the teacher's account is deleted. */
	teacherName: z.string().nullable(),
})
export type VirtualClass = z.infer<typeof virtualClassSchema>
export const virtualClassesCollection = defineCollection("virtualClasses", virtualClassSchema)

/** Has its class's id. */
export const meetingLinksCollection = defineCollection(
	"meetingLinks",
	z.object({ id: z.string(), schoolId: z.string(), grade: z.string(), meetingUrl: z.string() }),
)

export function getJoinOpensAt({ startsAt }: VirtualClass): string {
	return new Date(Date.parse(startsAt) - JOIN_LEAD_TIME_MS).toISOString()
}

export function isClassJoinable(virtualClass: VirtualClass, now: Date): boolean {
	return !isSlotClosed(virtualClass, now) && getJoinOpensAt(virtualClass) <= now.toISOString()
}
