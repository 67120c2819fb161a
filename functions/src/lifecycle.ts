import { academicsLifecycle } from "./academics/lifecycle"
import { certificatesLifecycle } from "./certificates/lifecycle"
import { chatLifecycle } from "./chat/lifecycle"
import type { LifecycleHooks } from "./core/lifecycleHooks"
import { dismissalLifecycle } from "./dismissal/lifecycle"
import { eventsLifecycle } from "./events/lifecycle"
import { familyLifecycle } from "./family/lifecycle"
import { libraryLifecycle } from "./library/lifecycle"
import { mediaLifecycle } from "./media/lifecycle"
import { notificationsLifecycle } from "./notifications/lifecycle"
import { purchasesLifecycle } from "./purchases/lifecycle"
import { rewardsLifecycle } from "./rewards/lifecycle"
import { schoolLifecycle } from "./school/lifecycle"
import { subscriptionLifecycle } from "./subscription/lifecycle"
import { tasksLifecycle } from "./tasks/lifecycle"
import { walletLifecycle } from "./wallet/lifecycle"

// The wallet runs last, so that it returns the money that other areas have just refunded.
const AREA_HOOKS: LifecycleHooks[] = [
	academicsLifecycle,
	certificatesLifecycle,
	chatLifecycle,
	dismissalLifecycle,
	eventsLifecycle,
	familyLifecycle,
	libraryLifecycle,
	mediaLifecycle,
	notificationsLifecycle,
	purchasesLifecycle,
	rewardsLifecycle,
	schoolLifecycle,
	subscriptionLifecycle,
	tasksLifecycle,
	walletLifecycle,
]

/** Runs every area's hook of one name, in order. */
export async function runLifecycleHooks<Name extends keyof LifecycleHooks>(
	name: Name,
	...parameters: Parameters<Required<LifecycleHooks>[Name]>
): Promise<void> {
	for (const hooks of AREA_HOOKS) {
		const hook = hooks[name] as ((...hookParameters: typeof parameters) => Promise<void>) | undefined
		await hook?.(...parameters)
	}
}
