import type { AreaName } from "@najma/domain"
import type { AreaAccess } from "./accessRow"
import { academicsAccess } from "./areas/academics"
import { authAccess } from "./areas/auth"
import { certificatesAccess } from "./areas/certificates"
import { chatAccess } from "./areas/chat"
import { dismissalAccess } from "./areas/dismissal"
import { eventsAccess } from "./areas/events"
import { familyAccess } from "./areas/family"
import { libraryAccess } from "./areas/library"
import { mediaAccess } from "./areas/media"
import { notificationsAccess } from "./areas/notifications"
import { purchasesAccess } from "./areas/purchases"
import { rewardsAccess } from "./areas/rewards"
import { schoolAccess } from "./areas/school"
import { subscriptionAccess } from "./areas/subscription"
import { tasksAccess } from "./areas/tasks"
import { walletAccess } from "./areas/wallet"

/** A new area or operation does not compile until it has its rows. */
export const ACCESS_TABLE: { [Area in AreaName]: AreaAccess<Area> } = {
	academics: academicsAccess,
	auth: authAccess,
	certificates: certificatesAccess,
	chat: chatAccess,
	dismissal: dismissalAccess,
	events: eventsAccess,
	family: familyAccess,
	library: libraryAccess,
	media: mediaAccess,
	notifications: notificationsAccess,
	purchases: purchasesAccess,
	rewards: rewardsAccess,
	school: schoolAccess,
	subscription: subscriptionAccess,
	tasks: tasksAccess,
	wallet: walletAccess,
}
