import type { ServerArea } from "../core/area"
import { issueProgressReports } from "./issueProgressReports"
import { payAllowances } from "./payAllowances"
import { setAllowance } from "./setAllowance"
import { stopAllowance } from "./stopAllowance"
import { syncSubscription } from "./syncSubscription"
import { verifyDueSubscriptions } from "./verifyDueSubscriptions"

export const subscriptionArea: ServerArea<"subscription"> = {
	handlers: {
		verifySubscription: async (order, context) => ({
			status: await syncSubscription(context, context.caller.familyId, order),
		}),
		setAllowance,
		stopAllowance,
	},
	jobs: {
		verifyDueSubscriptions: { schedule: "every 5 minutes", run: verifyDueSubscriptions },
		payAllowances: { schedule: "every 15 minutes", run: payAllowances },
		issueProgressReports: { schedule: "every 60 minutes", run: issueProgressReports },
	},
}
