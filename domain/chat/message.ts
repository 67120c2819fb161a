import * as z from "zod"
import { defineCollection } from "../common/collections"

export const MAX_MESSAGE_LENGTH = 2000
const MAX_PREVIEW_LENGTH = 120

export const messageTextSchema = z.string().trim().min(1).max(MAX_MESSAGE_LENGTH)

export const messageSchema = z.object({
	id: z.string(),
	threadId: z.string(),
	childId: z.string(),
	senderId: z.string(),
	recipientId: z.string(),
	/** The chat keys of the sender and the recipient. */
	readerKeys: z.array(z.string()),
	/** The position in the thread, from 1. */
	sequence: z.int(),
	text: z.string(),
	sentAt: z.string(),
})
export type Message = z.infer<typeof messageSchema>
export const messagesCollection = defineCollection("messages", messageSchema)

/** "queued" and "failed" come from the outbox, and "read" from the inbox entry, so no message stores its state. */
export type MessageState = "queued" | "failed" | "sent" | "read"

/** Returns `text` on one line, cut between code points. */
export function getMessagePreview(text: string): string {
	const characters = [...text.replace(/\s+/g, " ")]
	return (
		characters.slice(0, MAX_PREVIEW_LENGTH).join("") + (characters.length > MAX_PREVIEW_LENGTH ? "…" : "")
	)
}
