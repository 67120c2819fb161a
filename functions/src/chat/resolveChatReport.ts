import { AppError, chatReportsCollection, type HandlerInput } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import { notifyUsers } from "../notifications/notifyUsers"

export function resolveChatReport(
	{ reportId }: HandlerInput<"resolveChatReport">,
	{ database, caller }: StaffContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const report = await getSchoolDocument(transaction, caller, chatReportsCollection, reportId)
		if (report.status === "resolved") return
		if (report.reportedId === caller.id) {
			throw new AppError("chat-report-about-you", `reportId=${reportId} is about userId=${caller.id}`)
		}

		transaction.update(chatReportsCollection, reportId, { status: "resolved" })
		notifyUsers(transaction, [report.reporterId], {
			kind: "chatReportResolved",
			renderText: (t) => ({
				title: t("chat.notifications.resolved"),
				body: t("chat.notifications.resolvedBody"),
			}),
		})
	})
}
