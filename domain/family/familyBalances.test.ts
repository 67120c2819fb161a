import { getFamilyBalances } from "./familyBalances"

describe("getFamilyBalances", () => {
	it("sums every account in its own currency", () => {
		const balances = getFamilyBalances(
			[
				{ currency: "SAR", balanceMinor: 1000 },
				{ currency: "KWD", balanceMinor: 2750 },
			],
			[{ currency: "SAR", walletMinor: 200, savingsMinor: 30 }],
		)

		expect(Object.fromEntries(balances)).toEqual({ SAR: 1230, KWD: 2750 })
	})

	it("omits a currency that holds no money", () => {
		expect(getFamilyBalances([{ currency: "SAR", balanceMinor: 0 }], []).size).toBe(0)
	})
})
