import { approvalsCollection } from "@najma/domain"
import { onDocumentDeleted } from "firebase-functions/firestore"
import type { ServerArea } from "../core/area"
import { createTriggerHandler } from "../core/createTriggerHandler"
import { markApprovalNotificationsRead } from "./approvalQueue"
import { approveTask, prefetchApprovalDocuments } from "./approveTask"
import { approveTasks } from "./approveTasks"
import { attachTaskProof } from "./attachTaskProof"
import { createAssignment } from "./createAssignment"
import { createTask } from "./createTask"
import { deleteAssignment } from "./deleteAssignment"
import { deleteTask } from "./deleteTask"
import { endTaskSeries } from "./endTaskSeries"
import { generateSeriesTasks } from "./generateSeriesTasks"
import { markTaskDone } from "./markTaskDone"
import { markTasksCelebrated } from "./markTasksCelebrated"
import { rejectTask } from "./rejectTask"
import { setTaskReward } from "./setTaskReward"
import { setTaskSeriesPaused } from "./setTaskSeriesPaused"
import { refreshDueStreaks } from "./streaks"
import { submitTask } from "./submitTask"
import { undoTaskApproval } from "./undoTaskApproval"
import { updateAssignment } from "./updateAssignment"
import { updateTask } from "./updateTask"
import { updateTaskSeries } from "./updateTaskSeries"
import { withdrawTask } from "./withdrawTask"

// Midnight falls on a quarter hour in every time zone.
const EVERY_QUARTER_HOUR = "*/15 * * * *"

export const tasksArea: ServerArea<"tasks"> = {
	handlers: {
		approveTask: { prefetchDocuments: prefetchApprovalDocuments, handleRequest: approveTask },
		approveTasks,
		attachTaskProof,
		createAssignment,
		createTask,
		deleteAssignment,
		deleteTask,
		endTaskSeries,
		markTaskDone,
		markTasksCelebrated,
		rejectTask,
		setTaskReward,
		setTaskSeriesPaused,
		submitTask,
		undoTaskApproval,
		updateAssignment,
		updateTask,
		updateTaskSeries,
		withdrawTask,
	},
	jobs: {
		generateSeriesTasks: { schedule: EVERY_QUARTER_HOUR, run: generateSeriesTasks },
		refreshDueStreaks: { schedule: EVERY_QUARTER_HOUR, run: refreshDueStreaks },
	},
	// A trigger, so that a decision waits for no query.
	createExtraFunctions: (context) => ({
		markApprovalNotificationsRead: onDocumentDeleted(
			`${approvalsCollection.name}/{approvalId}`,
			createTriggerHandler(approvalsCollection, (approval) =>
				markApprovalNotificationsRead(context, approval),
			),
		),
	}),
}
