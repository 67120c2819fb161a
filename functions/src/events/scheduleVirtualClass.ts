import {
	AppError,
	getRequestDocumentId,
	getSlotInstants,
	type HandlerInput,
	JOIN_LEAD_TIME_MS,
	meetingLinksCollection,
	type OperationOutput,
	schoolsCollection,
	type VirtualClass,
	virtualClassesCollection,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { requireGradeAccess } from "../core/guards"
import { requireSameRequest } from "../core/requireSameRequest"
import { notifyGrade } from "./eventNotifications"
import { buildTimeSlot } from "./timeSlots"

export async function scheduleVirtualClass(
	{
		requestId,
		title,
		illustration,
		grade,
		roomName,
		meetingUrl,
		...times
	}: HandlerInput<"scheduleVirtualClass">,
	{ caller, database }: StaffContext,
): Promise<OperationOutput<"scheduleVirtualClass">> {
	requireGradeAccess(caller, grade)
	const id = getRequestDocumentId(caller.id, requestId)

	await database.runTransaction(async (transaction) => {
		const [existingClass, school] = await Promise.all([
			transaction.find(virtualClassesCollection, id),
			transaction.get(schoolsCollection, caller.schoolId),
		])
		if (existingClass) {
			const instants = getSlotInstants(times, school.timeZone)
			requireSameRequest(existingClass, { ...instants, title, illustration, grade, roomName })
			return requireSameRequest(await transaction.get(meetingLinksCollection, id), { meetingUrl })
		}
		if (!school.grades.includes(grade)) {
			throw new AppError("not-found", `schoolId=${school.id} has no grade=${grade}`)
		}

		const virtualClass: VirtualClass = {
			...buildTimeSlot({ times, school, now: transaction.now, reminderLeadTimeMs: JOIN_LEAD_TIME_MS }),
			id,
			title,
			illustration,
			grade,
			roomName,
			teacherId: caller.id,
			teacherName: caller.name,
		}
		transaction.set(virtualClassesCollection, virtualClass)
		transaction.set(meetingLinksCollection, { id, schoolId: school.id, grade, meetingUrl })
		await notifyGrade(transaction, "virtualClassScheduled", virtualClass)
	})
	return { classId: id }
}
