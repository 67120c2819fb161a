import type { ServerArea } from "../core/area"
import { cancelRedemption } from "./cancelRedemption"
import { createGift } from "./createGift"
import { createGoal } from "./createGoal"
import { decideGoalReward } from "./decideGoalReward"
import { decideRedemption } from "./decideRedemption"
import { deleteGift } from "./deleteGift"
import { deleteGoal } from "./deleteGoal"
import { redeemGift } from "./redeemGift"
import { redeemGiftForChild } from "./redeemGiftForChild"
import { updateGift } from "./updateGift"
import { updateGoal } from "./updateGoal"

export const rewardsArea: ServerArea<"rewards"> = {
	handlers: {
		cancelRedemption,
		createGift,
		createGoal,
		decideGoalReward,
		decideRedemption,
		deleteGift,
		deleteGoal,
		redeemGift,
		redeemGiftForChild,
		updateGift,
		updateGoal,
	},
}
