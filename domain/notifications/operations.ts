import * as z from "zod"
import { idSchema, requestIdSchema } from "../common/fields"
import type { OperationContracts } from "../common/operation"
import { announcementDraftSchema } from "./announcement"
import { deviceRegistrationSchema } from "./device"

export const notificationsOperations = {
	markAllNotificationsRead: { access: ["parent", "guardian", "child", "staff"], input: z.object({}) },
	getPushAvailability: {
		access: ["parent", "guardian", "child", "staff"],
		input: z.object({}),
		output: z.object({ isAvailable: z.boolean() }),
	},
	registerDevice: { access: ["parent", "guardian", "child", "staff"], input: deviceRegistrationSchema },
	postAnnouncement: {
		access: ["admin", "teacher"],
		input: announcementDraftSchema.extend({ requestId: requestIdSchema }),
	},
	deleteAnnouncement: { access: ["admin", "teacher"], input: z.object({ announcementId: idSchema }) },
} as const satisfies OperationContracts
