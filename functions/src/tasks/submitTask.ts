import { AppError, DAY_MS, getLocalDate, type HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyAdultIds, notifyAboutTask } from "./taskNotifications"
import { saveTask } from "./taskStore"
import { runTaskTransition } from "./taskTransition"

/** Bounds the history that one task document holds. */
const MAX_ATTEMPT_COUNT = 30

/** How far back the phone's clock may date a submission that waited offline. */
const MAX_OUTBOX_DELAY_MS = 2 * DAY_MS

function getWorkInstant(doneAt: string | null, now: Date): Date {
	if (doneAt === null) return now
	const delayMs = now.getTime() - Date.parse(doneAt)
	return delayMs > 0 && delayMs <= MAX_OUTBOX_DELAY_MS ? new Date(doneAt) : now
}

export function submitTask(
	{ doneAt, ...input }: HandlerInput<"submitTask">,
	context: FamilyContext,
): Promise<void> {
	return runTaskTransition(context, { ...input, type: "submitted" }, async (transaction, { task, child }) => {
		if (task.events.filter(({ type }) => type === "submitted").length > MAX_ATTEMPT_COUNT) {
			throw new AppError(
				"task-attempt-limit",
				`taskId=${task.id} already has ${MAX_ATTEMPT_COUNT} attempts`,
				{ limit: MAX_ATTEMPT_COUNT },
			)
		}
		const workDate = task.workDate ?? getLocalDate(getWorkInstant(doneAt, transaction.now), child.timeZone)
		const [adultIds] = await Promise.all([
			getFamilyAdultIds(transaction, child.familyId),
			saveTask(transaction, { ...task, workDate }),
		])
		notifyAboutTask(transaction, adultIds, { kind: "taskSubmitted", task, namedUser: child })
	})
}
