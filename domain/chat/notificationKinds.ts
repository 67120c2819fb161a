import type { NotificationKindDefinitions } from "../notifications/notification"
import { CHAT_ACCESS } from "./operations"

export const chatNotificationKinds = {
	messageReceived: { illustration: "speechBalloon", path: "chat/:threadId", recipients: CHAT_ACCESS },
	chatReported: { illustration: "shield", path: "chat-reports/:reportId", recipients: ["admin"] },
	chatReportResolved: { illustration: "shield", path: "chat", recipients: CHAT_ACCESS },
} satisfies NotificationKindDefinitions
