import * as z from "zod"
import { defineCollection } from "../common/collections"
import { localizedTextSchema } from "../common/fields"
import { type IllustrationName, illustrationSchema } from "../common/illustrations"
import type { Access } from "../common/operation"

export const DEEP_LINK_PREFIX = "najma://"

type NotificationKindDefinition = {
	illustration: IllustrationName
	/** The path of the screen that the notification opens, such as "tasks/:taskId". */
	path: string
	/** Who receives this kind. Each of them must have a screen at `path`. */
	recipients: readonly Access[]
}
export type NotificationKindDefinitions = Record<string, NotificationKindDefinition>

const notificationSchema = z.object({
	id: z.string(),
	userId: z.string(),
	kind: z.string(),
	title: localizedTextSchema,
	body: localizedTextSchema,
	illustration: illustrationSchema,
	deepLink: z.string(),
	/** The users, children and records that the text names or quotes. Deleting one of them deletes the notification. */
	subjectIds: z.array(z.string()),
	createdAt: z.string(),
	readAt: z.string().nullable(),
})
export type Notification = z.infer<typeof notificationSchema>
export const notificationsCollection = defineCollection("notifications", notificationSchema)

/** Fills each ":name" in `path` from `params`. The app selects `childId` before it opens the screen. */
export function buildDeepLink(path: string, params: Record<string, string>, childId?: string): string {
	const filledPath = path.replace(/:(\w+)/g, (_, name: string) => {
		const value = params[name]
		if (value === undefined) throw new Error(`path=${path}: missing link parameter "${name}"`)
		return encodeURIComponent(value)
	})
	return `${DEEP_LINK_PREFIX}${filledPath}${childId ? `?child=${childId}` : ""}`
}
