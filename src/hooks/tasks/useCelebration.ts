import { addDays, type Child, getTaskReference, queryUncelebratedTasks, type Task } from "@najma/domain"
import { randomUUID } from "expo-crypto"
import * as z from "zod"
import type { StoredValue } from "../../services/accountStorage"
import { useLiveQuery } from "../useLiveQuery"
import { useToday } from "../useNow"
import { useOutbox } from "../useOutbox"
import { useStoredValue } from "../useStoredValue"

const DISMISSED_KEYS: StoredValue<string[]> = {
	name: "dismissedCelebrations",
	version: 1,
	schema: z.array(z.string()),
}

/** Limits the first celebration of a child who signs in long after their tasks were approved. */
const MAX_AGE_DAYS = 7

function getApprovalKey({ id, revision }: Task): string {
	return `${id}_${revision}`
}

/** Returns the approvals that the child has not seen. A dismissal is stored on the server, for every device. */
export function useCelebration(child: Child): { tasks: Task[]; dismissCelebration: () => Promise<void> } {
	const sinceDate = addDays(useToday(child.timeZone), -MAX_AGE_DAYS)
	const { data: approvedTasks = [] } = useLiveQuery(
		queryUncelebratedTasks(child.familyId, child.id, sinceDate),
	)
	const { enqueueItem } = useOutbox()
	// Cached rows can predate a dismissal, so the dismissed keys are also stored locally.
	const [dismissedKeys, saveDismissedKeys] = useStoredValue(DISMISSED_KEYS)
	const tasks =
		dismissedKeys === undefined
			? []
			: approvedTasks.filter((task) => !dismissedKeys?.includes(getApprovalKey(task)))

	async function dismissCelebration(): Promise<void> {
		await Promise.all([
			saveDismissedKeys(approvedTasks.map(getApprovalKey)),
			enqueueItem({
				id: randomUUID(),
				operation: "markTasksCelebrated",
				input: { tasks: tasks.map(getTaskReference) },
			}),
		])
	}

	return { tasks, dismissCelebration }
}
