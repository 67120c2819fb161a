import {
	chatReportsCollection,
	getRequestDocumentId,
	type HandlerInput,
	queryStaffWithPermission,
	queryThreadMessages,
} from "@najma/domain"
import type { UserContext } from "../core/context"
import { requireSameRequest } from "../core/requireSameRequest"
import { notifyUsers } from "../notifications/notifyUsers"
import { getOwnInboxEntry } from "./threadEntries"

export async function reportThread(
	{ requestId, threadId, reason, note }: HandlerInput<"reportThread">,
	{ database, caller }: UserContext,
): Promise<void> {
	const reportId = getRequestDocumentId(caller.id, requestId)
	const { schoolId, childId, childName, contactId, contactName, ownerKey } = await getOwnInboxEntry(
		database,
		caller,
		threadId,
	)
	const [latestMessages, administrators] = await Promise.all([
		database.list(queryThreadMessages(ownerKey, threadId)),
		database.list(queryStaffWithPermission(schoolId, "admin")),
	])

	await database.runTransaction(async (transaction) => {
		const existingReport = await transaction.find(chatReportsCollection, reportId)
		if (existingReport) return requireSameRequest(existingReport, { reason, note })

		transaction.set(chatReportsCollection, {
			id: reportId,
			schoolId,
			childId,
			childName,
			reporterId: caller.id,
			reporterName: caller.name,
			reportedId: contactId,
			reportedName: contactName,
			reason,
			note,
			excerpt: [...latestMessages].reverse(),
			status: "open",
			createdAt: transaction.now.toISOString(),
		})
		const recipientIds = administrators.map(({ id }) => id).filter((id) => id !== contactId)
		notifyUsers(transaction, recipientIds, {
			kind: "chatReported",
			namedIds: [caller.id],
			linkParams: { reportId },
			renderText: (t) => ({
				title: t("chat.notifications.reported", { name: caller.name }),
				body: t(`chat.report.reasons.${reason}`),
			}),
		})
	})
}
