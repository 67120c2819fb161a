import * as z from "zod"
import type { ErrorCode, ErrorDetails } from "../common/appError"
import {
	childIdsSchema,
	gradeNameSchema,
	idSchema,
	instantSchema,
	localDateSchema,
	mediaUrlSchema,
	noteSchema,
	requestIdSchema,
	titleSchema,
} from "../common/fields"
import { illustrationSchema } from "../common/illustrations"
import type { OperationContracts } from "../common/operation"
import { MAX_BONUS_STARS, rewardChoiceSchema } from "./reward"
import { taskRepeatSchema } from "./schedule"
import { DEFAULT_TASK_ILLUSTRATION } from "./templates"

export const MAX_TASKS_PER_CALL = 50

const ADULTS = ["parent", "guardian"] as const
const TEACHERS = ["teacher", "admin"] as const

/** The fields of every form that describes a task. For a repeating task, `dueDate` is the start date. */
export const taskFieldsSchema = z.object({
	title: titleSchema,
	instructions: noteSchema.default(""),
	illustration: illustrationSchema.default(DEFAULT_TASK_ILLUSTRATION),
	dueDate: localDateSchema,
})

export const taskDecisionSchema = z.object({
	note: noteSchema.default(""),
	bonusStars: z.int().min(0).max(MAX_BONUS_STARS).default(0),
})

const taskReferenceSchema = z.object({ taskId: idSchema, childId: idSchema, revision: z.int().min(0) })
const taskReferencesSchema = z.object({ tasks: z.array(taskReferenceSchema).min(1).max(MAX_TASKS_PER_CALL) })
const approvalInputSchema = taskReferenceSchema.extend(taskDecisionSchema.shape)

export const tasksOperations = {
	createTask: {
		access: ADULTS,
		input: taskFieldsSchema.extend({
			requestId: requestIdSchema,
			childIds: childIdsSchema,
			reward: rewardChoiceSchema,
			repeat: taskRepeatSchema.nullable().default(null),
		}),
		/** In the order of `childIds`. For a repeating task, each is the first occurrence. */
		output: z.object({ taskIds: z.array(z.string()) }),
	},
	updateTask: {
		access: ADULTS,
		input: taskFieldsSchema.extend({ taskId: idSchema, reward: rewardChoiceSchema }),
	},
	setTaskReward: { access: ADULTS, input: z.object({ taskId: idSchema, reward: rewardChoiceSchema }) },
	deleteTask: { access: ADULTS, input: z.object({ taskId: idSchema }) },

	updateTaskSeries: {
		access: ADULTS,
		input: taskFieldsSchema.extend({
			seriesId: idSchema,
			reward: rewardChoiceSchema,
			repeat: taskRepeatSchema,
		}),
	},
	setTaskSeriesPaused: { access: ADULTS, input: z.object({ seriesId: idSchema, isPaused: z.boolean() }) },
	endTaskSeries: { access: ADULTS, input: z.object({ seriesId: idSchema }) },

	submitTask: {
		access: ["child"],
		/** `doneAt` is when the child marked the task done, which is earlier than the call if it waited in the outbox. */
		input: taskReferenceSchema.extend({ doneAt: instantSchema.nullable().default(null) }),
	},
	/** `revision` is that of the attempt's "submitted" event, whether or not that event exists yet. */
	attachTaskProof: {
		access: ["child"],
		input: taskReferenceSchema.extend({ proofUrl: mediaUrlSchema }),
	},
	withdrawTask: { access: ["child"], input: taskReferenceSchema },
	markTasksCelebrated: { access: ["child"], input: taskReferencesSchema },

	approveTask: { access: ADULTS, input: approvalInputSchema },
	approveTasks: {
		access: ADULTS,
		input: taskReferencesSchema,
		output: z.object({
			failures: z.array(
				z.object({ taskId: z.string(), code: z.custom<ErrorCode>(), details: z.custom<ErrorDetails>() }),
			),
		}),
	},
	markTaskDone: { access: ADULTS, input: approvalInputSchema },
	rejectTask: { access: ADULTS, input: approvalInputSchema.omit({ bonusStars: true }) },
	undoTaskApproval: { access: ADULTS, input: taskReferenceSchema },

	createAssignment: {
		access: TEACHERS,
		input: taskFieldsSchema.extend({ requestId: requestIdSchema, grade: gradeNameSchema }),
		output: z.object({ assignmentId: z.string() }),
	},
	updateAssignment: { access: TEACHERS, input: taskFieldsSchema.extend({ assignmentId: idSchema }) },
	deleteAssignment: { access: TEACHERS, input: z.object({ assignmentId: idSchema }) },
} as const satisfies OperationContracts
