import { academicsScreens } from "./academics"
import { authScreens } from "./auth"
import { certificatesScreens } from "./certificates"
import { chatScreens } from "./chat"
import { dismissalScreens } from "./dismissal"
import { eventsScreens } from "./events"
import { familyScreens } from "./family"
import { homeScreens } from "./home"
import { libraryScreens } from "./library"
import { notificationsScreens } from "./notifications"
import { purchasesScreens } from "./purchases"
import { rewardsScreens } from "./rewards"
import { schoolScreens } from "./school"
import { subscriptionScreens } from "./subscription"
import { tasksScreens } from "./tasks"
import { walletScreens } from "./wallet"

export const screenDefinitions = {
	...academicsScreens,
	...certificatesScreens,
	...chatScreens,
	...dismissalScreens,
	...eventsScreens,
	...familyScreens,
	...homeScreens,
	...libraryScreens,
	...notificationsScreens,
	...purchasesScreens,
	...rewardsScreens,
	...schoolScreens,
	...subscriptionScreens,
	...tasksScreens,
	...walletScreens,
	// Last, because a stage opens on its first screen and these serve several stages.
	...authScreens,
}
