import { DismissalQueueScreen } from "../../screens/dismissal/DismissalQueueScreen"
import { HandoverScannerScreen } from "../../screens/dismissal/HandoverScannerScreen"
import { HandoverScreen } from "../../screens/dismissal/HandoverScreen"
import { PickupDetailScreen } from "../../screens/dismissal/PickupDetailScreen"
import { PickupHistoryScreen } from "../../screens/dismissal/PickupHistoryScreen"
import { PickupScreen } from "../../screens/dismissal/PickupScreen"
import type { ScreenDefinitions } from "../screenDefinition"

export const dismissalScreens = {
	Pickup: { component: PickupScreen, access: ["parent", "guardian"], path: "pickup" },
	PickupHistory: { component: PickupHistoryScreen, access: ["parent", "guardian"], path: "pickups" },
	PickupDetail: {
		component: PickupDetailScreen,
		access: ["parent", "guardian", "dismissal"],
		path: "pickups/:groupId",
	},
	DismissalQueue: {
		component: DismissalQueueScreen,
		access: ["dismissal"],
		path: "dismissal",
		tab: { labelKey: "dismissal.queue.title", icon: "car", position: 3 },
	},
	HandoverScanner: { component: HandoverScannerScreen, access: ["dismissal"], path: "dismissal/scan" },
	Handover: { component: HandoverScreen, access: ["dismissal"], path: "handovers/:groupId" },
} satisfies ScreenDefinitions
