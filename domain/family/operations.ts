import * as z from "zod"
import {
	createCodeSchema,
	emailSchema,
	gradeNameSchema,
	idSchema,
	mediaUrlSchema,
	requestIdSchema,
} from "../common/fields"
import type { OperationContracts } from "../common/operation"
import { joinCodeSchema } from "../school"
import { childDetailsSchema } from "./childDetails"
import { INVITATION_CODE_LENGTH, invitationsCollection } from "./invitation"

export const gradeChoiceSchema = z.string().min(1, "family.validation.grade").pipe(gradeNameSchema)
export const schoolChoiceSchema = z.object({ joinCode: joinCodeSchema, grade: gradeChoiceSchema })
export const inviteeSchema = z.object({ email: emailSchema })
export const invitationAcceptanceSchema = z.object({ code: createCodeSchema(INVITATION_CODE_LENGTH) })

const childInputSchema = childDetailsSchema.extend({ photoUrl: mediaUrlSchema.nullable() })

export const familyOperations = {
	addChild: {
		access: ["parent"],
		input: childInputSchema.extend({ ...schoolChoiceSchema.shape, requestId: requestIdSchema }),
		output: z.object({ childId: z.string() }),
	},
	updateChild: { access: ["parent"], input: childInputSchema.extend({ childId: idSchema }) },
	changeSchool: { access: ["parent"], input: schoolChoiceSchema.extend({ childId: idSchema }) },
	resendEnrollment: { access: ["parent"], input: z.object({ childId: idSchema, grade: gradeChoiceSchema }) },
	removeChild: { access: ["parent"], input: z.object({ childId: idSchema }) },
	inviteGuardian: {
		access: ["parent"],
		input: inviteeSchema.extend({ requestId: requestIdSchema }),
		output: invitationsCollection.schema,
	},
	cancelInvitation: { access: ["parent"], input: z.object({ invitationId: idSchema }) },
	acceptInvitation: { access: ["parent"], input: invitationAcceptanceSchema },
	removeGuardian: { access: ["parent"], input: z.object({ guardianId: idSchema }) },
	leaveFamily: { access: ["guardian"], input: z.object({}) },
} as const satisfies OperationContracts
