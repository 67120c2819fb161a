import { usePendingEnrollmentCount } from "../../hooks/school/usePendingEnrollments"
import { ClassScreen } from "../../screens/school/ClassScreen"
import { EditSchoolScreen } from "../../screens/school/EditSchoolScreen"
import { EnrollmentsScreen } from "../../screens/school/EnrollmentsScreen"
import { JoinSchoolScreen } from "../../screens/school/JoinSchoolScreen"
import { MoveStudentsScreen } from "../../screens/school/MoveStudentsScreen"
import { RegisterSchoolScreen } from "../../screens/school/RegisterSchoolScreen"
import { SchoolSettingsScreen } from "../../screens/school/SchoolSettingsScreen"
import { StaffMemberScreen } from "../../screens/school/StaffMemberScreen"
import { StaffScreen } from "../../screens/school/StaffScreen"
import { StaffStartScreen } from "../../screens/school/StaffStartScreen"
import { StudentScreen } from "../../screens/school/StudentScreen"
import { StudentsScreen } from "../../screens/school/StudentsScreen"
import { TEACHING_STAFF } from "../accessGroups"
import type { ScreenDefinitions } from "../screenDefinition"

export const schoolScreens = {
	StaffStart: { component: StaffStartScreen, access: ["pendingStaff"], path: "home" },
	JoinSchool: { component: JoinSchoolScreen, access: ["pendingStaff"], path: "school/join" },
	RegisterSchool: { component: RegisterSchoolScreen, access: ["pendingStaff"], path: "school/register" },

	Class: {
		component: ClassScreen,
		access: TEACHING_STAFF,
		path: "class",
		tab: {
			labelKey: "school.class.tab",
			icon: "people",
			position: 1,
			useBadgeCount: usePendingEnrollmentCount,
		},
	},
	Enrollments: { component: EnrollmentsScreen, access: TEACHING_STAFF, path: "enrollments" },
	Student: { component: StudentScreen, access: TEACHING_STAFF, path: "students/:studentId" },

	SchoolSettings: { component: SchoolSettingsScreen, access: ["admin"], path: "school/settings" },
	EditSchool: { component: EditSchoolScreen, access: ["admin"] },
	Staff: { component: StaffScreen, access: ["admin"], path: "staff" },
	StaffMember: { component: StaffMemberScreen, access: ["admin"], path: "staff/:userId" },
	Students: { component: StudentsScreen, access: ["admin"], path: "students" },
	MoveStudents: { component: MoveStudentsScreen, access: ["admin"], path: "move-students/:grade?" },
} satisfies ScreenDefinitions
