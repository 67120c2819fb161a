import { academics, academicsErrors } from "./academics"
import { auth, authErrors } from "./auth"
import { certificates, certificatesErrors } from "./certificates"
import { chat, chatErrors } from "./chat"
import { common, commonErrors } from "./common"
import { dismissal, dismissalErrors } from "./dismissal"
import { events, eventsErrors } from "./events"
import { family, familyErrors } from "./family"
import { home } from "./home"
import { library, libraryErrors } from "./library"
import { notifications, notificationsErrors } from "./notifications"
import { purchases, purchasesErrors } from "./purchases"
import { rewards, rewardsErrors } from "./rewards"
import { school, schoolErrors } from "./school"
import { subscription, subscriptionErrors } from "./subscription"
import { tasks, tasksErrors } from "./tasks"
import { wallet, walletErrors } from "./wallet"

export const en = {
	academics,
	auth,
	certificates,
	chat,
	common,
	dismissal,
	events,
	family,
	home,
	library,
	notifications,
	purchases,
	rewards,
	school,
	subscription,
	tasks,
	wallet,
	errors: {
		...academicsErrors,
		...authErrors,
		...certificatesErrors,
		...chatErrors,
		...commonErrors,
		...dismissalErrors,
		...eventsErrors,
		...familyErrors,
		...libraryErrors,
		...notificationsErrors,
		...purchasesErrors,
		...rewardsErrors,
		...schoolErrors,
		...subscriptionErrors,
		...tasksErrors,
		...walletErrors,
	},
}
