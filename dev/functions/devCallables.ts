import { childrenCollection, type FamilyUser } from "@najma/domain"
import { onCall } from "firebase-functions/https"
import { authenticateCaller } from "../../functions/src/core/authenticate"
import { getFamilyChild } from "../../functions/src/core/guards"
import { createSignInToken, type LocalContext } from "../emulators/localServer"
import { confirmPendingEnrollments } from "../scripts/confirmPendingEnrollments"

/** Callables behind the development controls and tests. They are never deployed. */
export function createDevCallables(context: LocalContext): Record<string, unknown> {
	return {
		// The benchmarks' baseline: a membership check and a one-document transaction.
		runBaseline: onCall<{ childId: string; dailyLimitMinor: number }>(async ({ auth, data }) => {
			const identity = { uid: auth?.uid ?? "", claims: auth?.token ?? {} }
			const caller = (await authenticateCaller(context.database, identity)) as FamilyUser
			await context.database.runTransaction(async (transaction) => {
				const child = await getFamilyChild(transaction, caller, data.childId)
				transaction.update(childrenCollection, child.id, { dailyLimitMinor: data.dailyLimitMinor })
			})
		}),
		confirmPendingEnrollments: onCall(() => confirmPendingEnrollments(context)),
		createDevToken: onCall<{ userId: string }>(({ data }) => createSignInToken(context, data.userId)),
		getPeakMemoryMb: onCall(() => process.resourceUsage().maxRSS / 1024),
		listSentPushes: onCall<{ userId: string }>(({ data }) =>
			context.pushSender.sentPushes.filter(({ userId }) => userId === data.userId),
		),
	}
}
