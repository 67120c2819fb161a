import { AbsenceNoteScreen } from "../../screens/academics/AbsenceNoteScreen"
import { AcademicsScreen } from "../../screens/academics/AcademicsScreen"
import { AssessmentScreen } from "../../screens/academics/AssessmentScreen"
import { AttendanceScreen } from "../../screens/academics/AttendanceScreen"
import { BehaviourNoteScreen } from "../../screens/academics/BehaviourNoteScreen"
import { MarksScreen } from "../../screens/academics/MarksScreen"
import { NewAssessmentScreen } from "../../screens/academics/NewAssessmentScreen"
import { FAMILY_ADULTS, TEACHING_STAFF } from "../accessGroups"
import type { ScreenDefinitions } from "../screenDefinition"

export const academicsScreens = {
	Academics: { component: AcademicsScreen, access: FAMILY_ADULTS, path: "academics/:section?" },
	AbsenceNote: { component: AbsenceNoteScreen, access: FAMILY_ADULTS, path: "absence-note" },
	Attendance: { component: AttendanceScreen, access: TEACHING_STAFF, path: "attendance/:grade/:date?" },
	Marks: { component: MarksScreen, access: TEACHING_STAFF, path: "marks/:grade" },
	NewAssessment: {
		component: NewAssessmentScreen,
		access: TEACHING_STAFF,
		path: "marks/:grade/:termId/:subjectId/new",
	},
	Assessment: { component: AssessmentScreen, access: TEACHING_STAFF, path: "assessments/:assessmentId" },
	BehaviourNote: { component: BehaviourNoteScreen, access: TEACHING_STAFF, path: "behaviour/:grade" },
} satisfies ScreenDefinitions
