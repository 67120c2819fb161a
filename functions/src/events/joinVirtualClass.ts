import {
	AppError,
	getJoinOpensAt,
	type HandlerInput,
	isClassJoinable,
	meetingLinksCollection,
	type OperationOutput,
	virtualClassesCollection,
} from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyChild, requireConfirmedEnrollment } from "../core/guards"
import { requireOpenSlot } from "./timeSlots"

/** Releases the meeting link to a confirmed child of the class's grade, or to their adults. */
export async function joinVirtualClass(
	{ classId, childId }: HandlerInput<"joinVirtualClass">,
	{ caller, database, clock }: FamilyContext,
): Promise<OperationOutput<"joinVirtualClass">> {
	const [child, virtualClass, { meetingUrl }] = await Promise.all([
		getFamilyChild(database, caller, childId),
		database.get(virtualClassesCollection, classId),
		database.get(meetingLinksCollection, classId),
	])
	if (child.schoolId !== virtualClass.schoolId || child.grade !== virtualClass.grade) {
		throw new AppError(
			"not-found",
			`classId=${classId} is not for the school and grade of childId=${childId}`,
		)
	}
	requireConfirmedEnrollment(child)

	const now = clock.getNow()
	requireOpenSlot(virtualClass, now)
	if (!isClassJoinable(virtualClass, now)) {
		throw new AppError("class-not-open", `classId=${classId} opens at ${getJoinOpensAt(virtualClass)}`)
	}
	return { meetingUrl }
}
