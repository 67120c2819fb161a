import { countAttendedStudents, type RosterEntry, type Translate } from "@najma/domain"

/** Returns "27 of 30 at school", or "Not taken yet". */
export function describeRoster(roster: RosterEntry[], t: Translate): string {
	if (roster.length === 0) return t("school.students.emptyTitle")
	const attended = countAttendedStudents(roster)
	if (attended === null) return t("academics.attendance.notTaken")
	return t("academics.attendance.summary", { attended, total: roster.length })
}
