import {
	type AttendanceStatus,
	type Child,
	getChildScope,
	listSchoolWeekDates,
	queryChildAttendance,
} from "@najma/domain"
import { useSchool } from "../school/useSchool"
import { combineResults, type LiveResult, mapResult, useLiveQuery } from "../useLiveQuery"

export type AttendanceDay = { date: string; status: AttendanceStatus | null }

/** Returns the school days of the week. It reads nothing until the enrollment is confirmed. */
export function useAttendanceWeek(child: Child, today: string): LiveResult<AttendanceDay[]> {
	const school = useSchool(child.enrollmentStatus === "confirmed" ? child.schoolId : null)
	const weekDates = mapResult(school, (data) => listSchoolWeekDates(data, today))
	const firstDate = weekDates.data?.[0]
	const weekRecords = useLiveQuery(
		firstDate ? queryChildAttendance(getChildScope(child), firstDate, today) : null,
	)

	return mapResult(combineResults({ dates: weekDates, records: weekRecords }), ({ dates, records }) =>
		dates.map((date) => ({ date, status: records.find((record) => record.date === date)?.status ?? null })),
	)
}
