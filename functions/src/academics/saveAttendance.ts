import {
	AppError,
	attendanceCollection,
	type AttendanceStatus,
	formatDate,
	getAttendanceId,
	getChildScope,
	getFirstName,
	getLocalDate,
	type HandlerInput,
	schoolsCollection,
	type Student,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { requireGradeAccess } from "../core/guards"
import type { Transaction } from "../core/transaction"
import { notifyFamilyAdults, prefetchFamilies } from "../school/recipients"
import { getGradeStudent } from "./gradeStudents"

function notifyStatus(
	transaction: Transaction,
	student: Student,
	date: string,
	status: AttendanceStatus,
): Promise<void> {
	return notifyFamilyAdults(transaction, student, {
		kind: "attendanceRecorded",
		renderText: (t, language) => ({
			title: t(`academics.notifications.${status}`, { name: getFirstName(student.name) }),
			body: formatDate(date, language, "weekdayDayMonth"),
		}),
	})
}

/** Records or corrects one date. A family is notified of an exception, and of its correction. */
export async function saveAttendance(
	{ grade, date, entries, familyIds }: HandlerInput<"saveAttendance">,
	{ caller, database }: StaffContext,
): Promise<void> {
	requireGradeAccess(caller, grade)
	await database.runTransaction(async (transaction) => {
		async function requireDateReached(): Promise<void> {
			const { timeZone } = await transaction.get(schoolsCollection, caller.schoolId)
			const today = getLocalDate(transaction.now, timeZone)
			if (date > today) throw new AppError("attendance-in-future", `date=${date} is after today=${today}`)
		}

		async function saveEntry({ childId, status }: (typeof entries)[number]): Promise<void> {
			const id = getAttendanceId(caller.schoolId, childId, date)
			const [student, savedRecord] = await Promise.all([
				getGradeStudent(transaction, caller, grade, childId),
				transaction.find(attendanceCollection, id),
			])
			transaction.set(attendanceCollection, { ...getChildScope(student), id, date, status })
			if (status !== (savedRecord?.status ?? "present"))
				await notifyStatus(transaction, student, date, status)
		}

		await Promise.all([
			requireDateReached(),
			prefetchFamilies(transaction, familyIds),
			...entries.map(saveEntry),
		])
	})
}
