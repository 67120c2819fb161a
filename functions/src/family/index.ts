import type { ServerArea } from "../core/area"
import { acceptInvitation } from "./acceptInvitation"
import { addChild } from "./addChild"
import { cancelInvitation } from "./cancelInvitation"
import { changeSchool } from "./changeSchool"
import { inviteGuardian } from "./inviteGuardian"
import { leaveFamily } from "./leaveFamily"
import { removeChild } from "./removeChild"
import { removeGuardian } from "./removeGuardian"
import { resendEnrollment } from "./resendEnrollment"
import { updateChild } from "./updateChild"

export const familyArea: ServerArea<"family"> = {
	handlers: {
		acceptInvitation,
		addChild,
		cancelInvitation,
		changeSchool,
		inviteGuardian,
		leaveFamily,
		removeChild,
		removeGuardian,
		resendEnrollment,
		updateChild,
	},
}
