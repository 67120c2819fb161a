import { useSubmittedTaskCount } from "../../hooks/tasks/useApprovals"
import { ApprovalQueueScreen } from "../../screens/tasks/ApprovalQueueScreen"
import { AssignmentProgressScreen } from "../../screens/tasks/AssignmentProgressScreen"
import { AssignmentsScreen } from "../../screens/tasks/AssignmentsScreen"
import { ChildTaskScreen } from "../../screens/tasks/ChildTaskScreen"
import { ChildTasksScreen } from "../../screens/tasks/ChildTasksScreen"
import { EditAssignmentScreen } from "../../screens/tasks/EditAssignmentScreen"
import { EditTaskScreen } from "../../screens/tasks/EditTaskScreen"
import { EditTaskSeriesScreen } from "../../screens/tasks/EditTaskSeriesScreen"
import { NewAssignmentScreen } from "../../screens/tasks/NewAssignmentScreen"
import { NewTaskScreen } from "../../screens/tasks/NewTaskScreen"
import { TaskDetailScreen } from "../../screens/tasks/TaskDetailScreen"
import { TaskSeriesListScreen } from "../../screens/tasks/TaskSeriesListScreen"
import { TasksScreen } from "../../screens/tasks/TasksScreen"
import { TodayScreen } from "../../screens/tasks/TodayScreen"
import type { ScreenDefinitions } from "../screenDefinition"

const ADULTS = ["parent", "guardian"] as const
const TEACHERS = ["teacher", "admin"] as const

export const tasksScreens = {
	Tasks: {
		component: TasksScreen,
		access: ADULTS,
		path: "tasks",
		tab: { labelKey: "tasks.title", icon: "checkbox", position: 1, useBadgeCount: useSubmittedTaskCount },
	},
	TaskDetail: { component: TaskDetailScreen, access: ADULTS, path: "tasks/:taskId" },
	NewTask: { component: NewTaskScreen, access: ADULTS, path: "new-task" },
	EditTask: { component: EditTaskScreen, access: ADULTS, path: "tasks/:taskId/edit" },
	TaskSeriesList: { component: TaskSeriesListScreen, access: ADULTS, path: "repeating-tasks" },
	EditTaskSeries: { component: EditTaskSeriesScreen, access: ADULTS, path: "repeating-tasks/:seriesId" },
	ApprovalQueue: { component: ApprovalQueueScreen, access: ADULTS, path: "approvals" },

	Today: {
		component: TodayScreen,
		access: ["child"],
		path: "home",
		tab: { labelKey: "common.today", icon: "sunny", position: "home" },
	},
	ChildTasks: { component: ChildTasksScreen, access: ["child"], path: "tasks" },
	ChildTask: { component: ChildTaskScreen, access: ["child"], path: "tasks/:taskId" },

	Assignments: { component: AssignmentsScreen, access: TEACHERS, path: "assignments" },
	AssignmentProgress: {
		component: AssignmentProgressScreen,
		access: TEACHERS,
		path: "assignments/:assignmentId",
	},
	NewAssignment: { component: NewAssignmentScreen, access: TEACHERS, path: "new-assignment/:grade" },
	EditAssignment: {
		component: EditAssignmentScreen,
		access: TEACHERS,
		path: "assignments/:assignmentId/edit",
	},
} satisfies ScreenDefinitions
