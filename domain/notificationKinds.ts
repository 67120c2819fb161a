import { academicsNotificationKinds } from "./academics/notificationKinds"
import { authNotificationKinds } from "./auth/notificationKinds"
import { certificatesNotificationKinds } from "./certificates/notificationKinds"
import { chatNotificationKinds } from "./chat/notificationKinds"
import { dismissalNotificationKinds } from "./dismissal/notificationKinds"
import { eventsNotificationKinds } from "./events/notificationKinds"
import { familyNotificationKinds } from "./family/notificationKinds"
import { libraryNotificationKinds } from "./library/notificationKinds"
import { notificationsNotificationKinds } from "./notifications/notificationKinds"
import { purchasesNotificationKinds } from "./purchases/notificationKinds"
import { rewardsNotificationKinds } from "./rewards/notificationKinds"
import { schoolNotificationKinds } from "./school/notificationKinds"
import { subscriptionNotificationKinds } from "./subscription/notificationKinds"
import { tasksNotificationKinds } from "./tasks/notificationKinds"
import { walletNotificationKinds } from "./wallet/notificationKinds"

export const notificationKinds = {
	...academicsNotificationKinds,
	...authNotificationKinds,
	...certificatesNotificationKinds,
	...chatNotificationKinds,
	...dismissalNotificationKinds,
	...eventsNotificationKinds,
	...familyNotificationKinds,
	...libraryNotificationKinds,
	...notificationsNotificationKinds,
	...purchasesNotificationKinds,
	...rewardsNotificationKinds,
	...schoolNotificationKinds,
	...subscriptionNotificationKinds,
	...tasksNotificationKinds,
	...walletNotificationKinds,
}

export type NotificationKind = keyof typeof notificationKinds
