import { CHILD_LOGIN_CALLABLE, LEGAL_ENDPOINT } from "@najma/domain"
import type { ServerArea } from "../core/area"
import { createChildLoginCallable } from "./childLogin"
import { createProfile } from "./createProfile"
import { decideChildLogin } from "./decideChildLogin"
import { deleteAccount } from "./deleteAccount"
import { deleteExpiredCodes } from "./deleteExpiredCodes"
import { issueLoginCode } from "./issueLoginCode"
import { createLegalEndpoint } from "./legal/serveLegalDocument"
import { retryMemberRemovals } from "./memberRemovals"
import { refreshClaims } from "./refreshClaims"
import { revokeChildSessions } from "./revokeChildSessions"
import { updateProfile } from "./updateProfile"

export const authArea: ServerArea<"auth"> = {
	handlers: {
		createProfile,
		decideChildLogin,
		deleteAccount,
		issueLoginCode,
		refreshClaims,
		revokeChildSessions,
		updateProfile,
	},
	jobs: {
		retryMemberRemovals: { schedule: "every 5 minutes", run: retryMemberRemovals },
		deleteExpiredCodes: { schedule: "every 60 minutes", run: deleteExpiredCodes },
	},
	createExtraFunctions: (context) => ({
		[CHILD_LOGIN_CALLABLE]: createChildLoginCallable(context),
		[LEGAL_ENDPOINT]: createLegalEndpoint(),
	}),
}
