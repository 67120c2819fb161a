import { AllowanceScreen } from "../../screens/subscription/AllowanceScreen"
import { SubscriptionScreen } from "../../screens/subscription/SubscriptionScreen"
import type { ScreenDefinitions } from "../screenDefinition"

export const subscriptionScreens = {
	Subscription: { component: SubscriptionScreen, access: ["parent"], path: "subscription" },
	Allowance: { component: AllowanceScreen, access: ["parent"], path: "allowance" },
} satisfies ScreenDefinitions
