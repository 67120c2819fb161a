import * as z from "zod"
import { childIdsSchema, idSchema, requestIdSchema } from "../common/fields"
import type { OperationContracts } from "../common/operation"
import { handoverCodeSchema } from "./handoverCode"

const ADULTS = ["parent", "guardian"] as const

export const dismissalOperations = {
	startPickup: {
		access: ADULTS,
		input: z.object({ requestId: requestIdSchema, schoolId: idSchema, childIds: childIdsSchema }),
		output: z.object({ groupId: z.string() }),
	},
	addPickupSibling: { access: ADULTS, input: z.object({ groupId: idSchema, childId: idSchema }) },
	advancePickup: {
		access: ADULTS,
		input: z.object({ groupId: idSchema, status: z.enum(["nearby", "arrived"]) }),
	},
	cancelPickup: { access: ADULTS, input: z.object({ groupId: idSchema }) },
	renewHandoverCode: { access: ADULTS, input: z.object({ groupId: idSchema }) },
	confirmHandover: {
		access: ["dismissal"],
		input: z.object({
			groupId: idSchema,
			/** The group's family, so that the server reads both in one round trip. */
			familyId: idSchema,
			/** The children whom the officer saw. */
			childIds: childIdsSchema,
			handoverCode: handoverCodeSchema,
		}),
	},
} as const satisfies OperationContracts
