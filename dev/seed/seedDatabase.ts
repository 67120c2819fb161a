import { seedAcademics } from "./academics"
import { finishCertificateJobs, seedCertificates } from "./certificates"
import { seedChat } from "./chat"
import { seedDismissal } from "./dismissal"
import { seedEvents } from "./events"
import { seedFamily } from "./family"
import { seedLibrary } from "./library"
import { seedNotifications } from "./notifications"
import { seedPurchases } from "./purchases"
import { seedRewards } from "./rewards"
import { seedSchool } from "./school"
import { createSeedContext } from "./seedContext"
import { seedSubscription } from "./subscription"
import { seedTasks } from "./tasks"
import { seedWallet } from "./wallet"

// In dependency order: money is paid in and earned before it is spent.
const AREA_SEEDS = {
	wallet: seedWallet,
	tasks: seedTasks,
	rewards: seedRewards,
	academics: seedAcademics,
	certificates: seedCertificates,
	purchases: seedPurchases,
	dismissal: seedDismissal,
	library: seedLibrary,
	events: seedEvents,
	chat: seedChat,
	subscription: seedSubscription,
	notifications: seedNotifications,
}

/** Creates the sample school and its families, then the history of `areaNames`, or of every area. */
export async function seedDatabase(areaNames: string[] = []): Promise<void> {
	const context = createSeedContext()
	await seedSchool(context)
	await seedFamily(context)
	for (const [areaName, seedArea] of Object.entries(AREA_SEEDS)) {
		if (areaNames.length === 0 || areaNames.includes(areaName)) await seedArea(context)
	}
	await finishCertificateJobs(context)
}
