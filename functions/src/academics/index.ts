import type { ServerArea } from "../core/area"
import { addBehaviourNotes } from "./addBehaviourNotes"
import { deleteAbsenceNote } from "./deleteAbsenceNote"
import { deleteAssessment } from "./deleteAssessment"
import { deleteBehaviourNote } from "./deleteBehaviourNote"
import { saveAssessment } from "./saveAssessment"
import { saveAttendance } from "./saveAttendance"
import { sendAbsenceNote } from "./sendAbsenceNote"

export const academicsArea: ServerArea<"academics"> = {
	handlers: {
		addBehaviourNotes,
		deleteAbsenceNote,
		deleteAssessment,
		deleteBehaviourNote,
		saveAssessment,
		saveAttendance,
		sendAbsenceNote,
	},
}
