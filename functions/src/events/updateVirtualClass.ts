import {
	AppError,
	type HandlerInput,
	JOIN_LEAD_TIME_MS,
	meetingLinksCollection,
	schoolsCollection,
	virtualClassesCollection,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument, requireGradeAccess } from "../core/guards"
import { notifyGrade } from "./eventNotifications"
import { buildTimeSlot, requireOpenSlot } from "./timeSlots"

export async function updateVirtualClass(
	{ classId, title, illustration, grade, roomName, meetingUrl, ...times }: HandlerInput<"updateVirtualClass">,
	{ caller, database }: StaffContext,
): Promise<void> {
	await database.runTransaction(async (transaction) => {
		const { now } = transaction
		const [virtualClass, school] = await Promise.all([
			getSchoolDocument(transaction, caller, virtualClassesCollection, classId),
			transaction.get(schoolsCollection, caller.schoolId),
		])
		requireGradeAccess(caller, virtualClass.grade)
		if (grade !== virtualClass.grade) {
			throw new AppError(
				"permission-denied",
				`classId=${classId} cannot move from grade=${virtualClass.grade} to ${grade}`,
			)
		}
		requireOpenSlot(virtualClass, now)

		const slot = buildTimeSlot({
			times,
			school,
			now,
			reminderLeadTimeMs: JOIN_LEAD_TIME_MS,
			currentSlot: virtualClass,
		})
		const updatedClass = { ...virtualClass, ...slot, title, illustration, roomName }
		transaction.set(virtualClassesCollection, updatedClass)
		transaction.update(meetingLinksCollection, classId, { meetingUrl })
		if (slot.startsAt !== virtualClass.startsAt)
			await notifyGrade(transaction, "virtualClassRescheduled", updatedClass)
	})
}
