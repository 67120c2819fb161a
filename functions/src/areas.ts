import { academicsArea } from "./academics"
import { authArea } from "./auth"
import { certificatesArea } from "./certificates"
import { chatArea } from "./chat"
import { dismissalArea } from "./dismissal"
import { eventsArea } from "./events"
import { familyArea } from "./family"
import { libraryArea } from "./library"
import { mediaArea } from "./media"
import { notificationsArea } from "./notifications"
import { purchasesArea } from "./purchases"
import { rewardsArea } from "./rewards"
import { schoolArea } from "./school"
import { subscriptionArea } from "./subscription"
import { tasksArea } from "./tasks"
import { walletArea } from "./wallet"

export const serverAreas = {
	academics: academicsArea,
	auth: authArea,
	certificates: certificatesArea,
	chat: chatArea,
	dismissal: dismissalArea,
	events: eventsArea,
	family: familyArea,
	library: libraryArea,
	media: mediaArea,
	notifications: notificationsArea,
	purchases: purchasesArea,
	rewards: rewardsArea,
	school: schoolArea,
	subscription: subscriptionArea,
	tasks: tasksArea,
	wallet: walletArea,
}
