import { createGoalFormSchema, getGoalFormValues, giftFormSchema, type GoalFormValues } from "./forms"
import { getSuggestedTarget } from "./suggestions"

function parseReward(rewardText: Partial<GoalFormValues["reward"]>) {
	const values = getGoalFormValues(null)
	return createGoalFormSchema("SAR").safeParse({
		...values,
		title: "Zoo",
		targetStars: "50",
		reward: { ...values.reward, ...rewardText },
	})
}

describe("giftFormSchema", () => {
	it.each(["120", " 120 ", "١٢٠", "۱۲۰"])("reads the cost %j as 120", (starCost) => {
		expect(
			giftFormSchema.parse({ name: "Paint set", illustration: "artistPalette", starCost, childId: null })
				.starCost,
		).toBe(120)
	})
})

describe("createGoalFormSchema", () => {
	it.each([
		[{ type: "none", starCount: "abc" }, null],
		[
			{ type: "points", starCount: "١٠" },
			{ type: "points", starCount: 10 },
		],
		[
			{ type: "wallet", amountMinor: "12.50", starCount: "abc" },
			{ type: "wallet", amountMinor: 1250 },
		],
		[
			{ type: "gift", giftId: "gift1" },
			{ type: "gift", giftId: "gift1" },
		],
	] as const)("reads only the selected type of %j", (rewardText, expectedReward) => {
		expect(parseReward(rewardText).data?.reward).toEqual(expectedReward)
	})

	it.each([
		["points", "starCount"],
		["wallet", "amountMinor"],
		["gift", "giftId"],
	] as const)("reports an empty %s reward on the field %s", (type, field) => {
		expect(parseReward({ type }).error?.issues).toMatchObject([{ path: ["reward", field] }])
	})
})

describe("getSuggestedTarget", () => {
	it("rounds up to a multiple of ten", () => {
		expect(getSuggestedTarget(128, 50)).toBe(180)
	})
})
