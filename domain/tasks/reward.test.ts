import { formatMoney } from "../common/money"
import { getTranslate } from "../locales/translator"
import { formatRewardTotal, type RewardAmounts } from "./reward"

const EMPTY_REWARD: RewardAmounts = { starCount: 0, amountMinor: 0, currency: "SAR", giftName: null }

describe("formatRewardTotal", () => {
	it.each<[Partial<RewardAmounts>[], string]>([
		[[{}], ""],
		[[{ starCount: 10 }, { starCount: 2, giftName: "Paint set" }], "12 stars + Paint set"],
		[
			[{ amountMinor: 500 }, { amountMinor: 2750, currency: "KWD" }, { amountMinor: 1500 }],
			"SAR 20.00 + KWD 2.750",
		],
	])("totals %j as %j", (rewardFields, expectedText) => {
		const rewards = rewardFields.map((fields) => ({ ...EMPTY_REWARD, ...fields }))

		const text = formatRewardTotal(rewards, getTranslate("en"), (amountMinor, currency) =>
			formatMoney(amountMinor, currency, "en"),
		)

		expect(text).toBe(expectedText)
	})
})
