import type { HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { notifyAboutTask } from "./taskNotifications"
import { saveTask } from "./taskStore"
import { runTaskTransition } from "./taskTransition"

export function rejectTask(input: HandlerInput<"rejectTask">, context: FamilyContext): Promise<void> {
	return runTaskTransition(context, { ...input, type: "rejected" }, async (transaction, { task }) => {
		await saveTask(transaction, task)
		notifyAboutTask(transaction, [task.childId], { kind: "taskRejected", task, namedUser: context.caller })
	})
}
