import { ChildRewardsScreen } from "../../screens/rewards/ChildRewardsScreen"
import { EditGiftScreen } from "../../screens/rewards/EditGiftScreen"
import { EditGoalScreen } from "../../screens/rewards/EditGoalScreen"
import { GiftHistoryScreen } from "../../screens/rewards/GiftHistoryScreen"
import { GoalHistoryScreen } from "../../screens/rewards/GoalHistoryScreen"
import { NewGiftScreen } from "../../screens/rewards/NewGiftScreen"
import { NewGoalScreen } from "../../screens/rewards/NewGoalScreen"
import { RewardsScreen } from "../../screens/rewards/RewardsScreen"
import { StarHistoryScreen } from "../../screens/rewards/StarHistoryScreen"
import type { ScreenDefinitions } from "../screenDefinition"

export const rewardsScreens = {
	Rewards: { component: RewardsScreen, access: ["parent", "guardian"], path: "rewards" },
	ChildRewards: {
		component: ChildRewardsScreen,
		access: ["child"],
		path: "rewards",
		tab: { labelKey: "rewards.title", icon: "gift", position: 1 },
	},
	NewGift: { component: NewGiftScreen, access: ["parent"], path: "rewards/new-gift" },
	EditGift: { component: EditGiftScreen, access: ["parent"], path: "rewards/gifts/:giftId" },
	NewGoal: { component: NewGoalScreen, access: ["parent"], path: "rewards/new-goal" },
	EditGoal: { component: EditGoalScreen, access: ["parent"], path: "rewards/goals/:goalId" },
	StarHistory: {
		component: StarHistoryScreen,
		access: ["parent", "guardian", "child"],
		path: "rewards/stars",
	},
	GiftHistory: {
		component: GiftHistoryScreen,
		access: ["parent", "guardian", "child"],
		path: "rewards/gifts",
	},
	GoalHistory: {
		component: GoalHistoryScreen,
		access: ["parent", "guardian", "child"],
		path: "rewards/goals",
	},
} satisfies ScreenDefinitions
