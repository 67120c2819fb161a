import { CHAT_ACCESS } from "@najma/domain"
import { useUnreadThreadCount } from "../../hooks/chat/useUnreadThreadCount"
import { ChatReportScreen } from "../../screens/chat/ChatReportScreen"
import { ChatReportsScreen } from "../../screens/chat/ChatReportsScreen"
import { InboxScreen } from "../../screens/chat/InboxScreen"
import { NewMessageScreen } from "../../screens/chat/NewMessageScreen"
import { RecipientsScreen } from "../../screens/chat/RecipientsScreen"
import { ReportThreadScreen } from "../../screens/chat/ReportThreadScreen"
import { ThreadScreen } from "../../screens/chat/ThreadScreen"
import type { ScreenDefinitions } from "../screenDefinition"

export const chatScreens = {
	Chat: {
		component: InboxScreen,
		access: CHAT_ACCESS,
		path: "chat",
		tab: { labelKey: "chat.title", icon: "chatbubbles", position: 4, useBadgeCount: useUnreadThreadCount },
	},
	ChatThread: { component: ThreadScreen, access: CHAT_ACCESS, path: "chat/:threadId" },
	ReportThread: { component: ReportThreadScreen, access: CHAT_ACCESS, path: "chat/:threadId/report" },
	NewMessage: { component: NewMessageScreen, access: ["teacher"], path: "new-message" },
	ChatRecipients: { component: RecipientsScreen, access: ["teacher"], path: "new-message/:childId" },
	ChatReports: { component: ChatReportsScreen, access: ["admin"], path: "chat-reports" },
	ChatReport: { component: ChatReportScreen, access: ["admin"], path: "chat-reports/:reportId" },
} satisfies ScreenDefinitions
