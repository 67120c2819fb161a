import * as z from "zod"
import { defineCollection } from "../common/collections"
import { taskContentSchema } from "./task"

/** Per grade and due date. */
export const MAX_ASSIGNMENTS_PER_DAY = 20

/** Homework for a grade. Families see only the task that it creates for their child. */
const assignmentSchema = z.object({
	id: z.string(),
	schoolId: z.string(),
	grade: z.string(),
	...taskContentSchema.shape,
	dueDate: z.string(),
	childIds: z.array(z.string()),
	/** The children whose task is submitted or approved. */
	doneChildIds: z.array(z.string()),
	createdAt: z.string(),
})
export type Assignment = z.infer<typeof assignmentSchema>
export const assignmentsCollection = defineCollection("assignments", assignmentSchema)
