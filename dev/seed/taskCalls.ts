import {
	addDays,
	getTaskReference,
	type IllustrationName,
	type OperationInput,
	tasksCollection,
} from "@najma/domain"
import { saveMedia } from "../../functions/src/media/mediaFiles"
import { SEED_ACCOUNTS } from "./accounts"
import type { SeedContext } from "./seedContext"
import { drawWorksheetPhoto } from "./worksheetPhoto"

type SeedTask = Pick<OperationInput<"createTask">, "title" | "instructions" | "repeat"> & {
	/** Also the request id, so the task's id is `sara_<illustration>_<childId>`. */
	illustration: IllustrationName
	dueDayOffset: number
} & ({ starCount: number } | { amountMinor: number })

export async function createSeedTask(
	context: SeedContext,
	child: { id: string },
	task: SeedTask,
): Promise<string> {
	const {
		taskIds: [taskId = ""],
	} = await context.callFunction(SEED_ACCOUNTS.parent, "createTask", {
		...task,
		requestId: task.illustration,
		childIds: [child.id],
		dueDate: addDays(context.today, task.dueDayOffset),
		reward:
			"starCount" in task
				? { type: "points", starCount: task.starCount }
				: { type: "wallet", amountMinor: task.amountMinor },
	})
	return taskId
}

export async function submitSeedTask(context: SeedContext, taskId: string): Promise<void> {
	const task = await context.database.get(tasksCollection, taskId)
	await context.callFunction({ id: task.childId }, "submitTask", getTaskReference(task))
}

export async function decideSeedTask(
	context: SeedContext,
	taskId: string,
	operation: "approveTask" | "rejectTask" | "markTaskDone",
	note = "",
): Promise<void> {
	const task = await context.database.get(tasksCollection, taskId)
	await context.callFunction(SEED_ACCOUNTS.parent, operation, { ...getTaskReference(task), note })
}

/** Adds a photo to the attempt of a task that has just been submitted. */
export async function attachSeedPhoto(context: SeedContext, taskId: string): Promise<void> {
	const task = await context.database.get(tasksCollection, taskId)
	const proofUrl = await saveMedia(context, await drawWorksheetPhoto(), {
		kind: "taskProof",
		ownerId: task.childId,
		familyId: task.familyId,
	})
	await context.callFunction({ id: task.childId }, "attachTaskProof", { ...getTaskReference(task), proofUrl })
}

export async function markSeedTasksCelebrated(context: SeedContext, child: { id: string }): Promise<void> {
	for await (const tasks of context.database.listPagesWhere(tasksCollection, "childId", child.id)) {
		await context.callFunction(child, "markTasksCelebrated", { tasks: tasks.map(getTaskReference) })
	}
}
