import * as z from "zod"
import { defineCollection } from "../common/collections"
import { childScopeSchema } from "../family/child"

export const ATTENDANCE_STATUSES = ["present", "late", "absent", "excused"] as const
export const attendanceStatusSchema = z.enum(ATTENDANCE_STATUSES)
export type AttendanceStatus = z.infer<typeof attendanceStatusSchema>
export type AttendanceTotals = Record<AttendanceStatus, number>

const attendanceSchema = childScopeSchema.extend({
	id: z.string(),
	date: z.string(),
	status: attendanceStatusSchema,
})
export type Attendance = z.infer<typeof attendanceSchema>
export const attendanceCollection = defineCollection("attendance", attendanceSchema)

/** One record exists per school, child and date, so saving again corrects it. */
export function getAttendanceId(schoolId: string, childId: string, date: string): string {
	return `${schoolId}_${childId}_${date}`
}

export function countAttendance(records: { status: AttendanceStatus }[]): AttendanceTotals {
	const totals = { present: 0, late: 0, absent: 0, excused: 0 }
	for (const { status } of records) totals[status] += 1
	return totals
}
