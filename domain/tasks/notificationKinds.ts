import type { NotificationKindDefinitions } from "../notifications/notification"

const TASK_PATH = "tasks/:taskId"

export const tasksNotificationKinds = {
	taskAssigned: { illustration: "clipboard", path: TASK_PATH, recipients: ["child"] },
	taskUpdated: { illustration: "pencil", path: TASK_PATH, recipients: ["child"] },
	taskRemoved: { illustration: "wastebasket", path: "home", recipients: ["child"] },
	taskSubmitted: { illustration: "checkMarkButton", path: TASK_PATH, recipients: ["parent", "guardian"] },
	taskWithdrawn: { illustration: "hourglassNotDone", path: TASK_PATH, recipients: ["parent", "guardian"] },
	taskApproved: { illustration: "glowingStar", path: TASK_PATH, recipients: ["child"] },
	taskRejected: { illustration: "memo", path: TASK_PATH, recipients: ["child"] },
	taskApprovalUndone: { illustration: "hourglassNotDone", path: TASK_PATH, recipients: ["child"] },
	seriesChanged: { illustration: "spiralCalendar", path: "tasks", recipients: ["child"] },
	assignmentPosted: {
		illustration: "notebook",
		path: TASK_PATH,
		recipients: ["parent", "guardian", "child"],
	},
} satisfies NotificationKindDefinitions
