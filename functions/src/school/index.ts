import type { ServerArea } from "../core/area"
import { cancelStaffRequest } from "./cancelStaffRequest"
import { confirmEnrollment } from "./confirmEnrollment"
import { declineEnrollment } from "./declineEnrollment"
import { findSchool } from "./findSchool"
import { getEnrollmentChecks } from "./getEnrollmentChecks"
import { moveStudents } from "./moveStudents"
import { registerSchool } from "./registerSchool"
import { removeStaff } from "./removeStaff"
import { replaceJoinCode } from "./replaceJoinCode"
import { requestStaffAccess } from "./requestStaffAccess"
import { setStaffAccess } from "./setStaffAccess"
import { updateSchool } from "./updateSchool"
import { withdrawStudent } from "./withdrawStudent"

export const schoolArea: ServerArea<"school"> = {
	handlers: {
		cancelStaffRequest,
		confirmEnrollment,
		declineEnrollment,
		findSchool,
		getEnrollmentChecks,
		moveStudents,
		registerSchool,
		removeStaff,
		replaceJoinCode,
		requestStaffAccess,
		setStaffAccess,
		updateSchool,
		withdrawStudent,
	},
}
