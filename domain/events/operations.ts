import * as z from "zod"
import { childIdsSchema, idSchema, requestIdSchema } from "../common/fields"
import type { OperationContracts } from "../common/operation"
import { eventDraftSchema } from "./schoolEvent"
import { virtualClassDraftSchema } from "./virtualClass"

export const eventsOperations = {
	scheduleVirtualClass: {
		access: ["teacher", "admin"],
		input: virtualClassDraftSchema.safeExtend({ requestId: requestIdSchema }),
		output: z.object({ classId: z.string() }),
	},
	updateVirtualClass: {
		access: ["teacher", "admin"],
		input: virtualClassDraftSchema.safeExtend({ classId: idSchema }),
	},
	cancelVirtualClass: { access: ["teacher", "admin"], input: z.object({ classId: idSchema }) },
	joinVirtualClass: {
		access: ["parent", "guardian", "child"],
		input: z.object({ classId: idSchema, childId: idSchema }),
		output: z.object({ meetingUrl: z.string() }),
	},
	createEvent: {
		access: ["admin"],
		input: eventDraftSchema.safeExtend({ requestId: requestIdSchema }),
		output: z.object({ eventId: z.string() }),
	},
	updateEvent: { access: ["admin"], input: eventDraftSchema.safeExtend({ eventId: idSchema }) },
	cancelEvent: { access: ["admin"], input: z.object({ eventId: idSchema }) },
	registerForEvent: {
		access: ["parent", "guardian"],
		input: z.object({ eventId: idSchema, childIds: childIdsSchema }),
	},
	cancelEventRegistration: {
		access: ["parent", "guardian"],
		input: z.object({ eventId: idSchema, childId: idSchema }),
	},
} as const satisfies OperationContracts
