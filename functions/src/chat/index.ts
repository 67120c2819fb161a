import type { ServerArea } from "../core/area"
import { markThreadRead } from "./markThreadRead"
import { openStudentThreads } from "./openStudentThreads"
import { reportThread } from "./reportThread"
import { resolveChatReport } from "./resolveChatReport"
import { prefetchMessageDocuments, sendMessage } from "./sendMessage"
import { setContactBlocked } from "./setContactBlocked"

export const chatArea: ServerArea<"chat"> = {
	handlers: {
		markThreadRead,
		openStudentThreads,
		reportThread,
		resolveChatReport,
		sendMessage: { prefetchDocuments: prefetchMessageDocuments, handleRequest: sendMessage },
		setContactBlocked,
	},
}
