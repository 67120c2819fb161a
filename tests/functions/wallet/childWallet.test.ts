import { certificatesCollection, childrenCollection, walletTransactionsCollection } from "@najma/domain"
import { requestEnrollment } from "../../../functions/src/school/enrollment"
import { createTestFamily, createTestSchool } from "../../support/builders"
import { createTestServer } from "../../support/server"
import { buildMoneyRequest, createFundedFamily, createSavingsGoal, getBalances } from "../../support/wallet"

const server = createTestServer()

/** Layla has 40.00 to spend, and 60.00 saved towards 80.00. */
async function createSavingsFixture() {
	const fixture = await createFundedFamily(server, { childMinor: 10_000 })
	await createSavingsGoal(server, fixture.child, { targetMinor: 8000, savedMinor: 6000 })
	return fixture
}

describe("a transfer", () => {
	it("moves money from the parent wallet to the child", async () => {
		const { parent, child } = await createFundedFamily(server, { parentMinor: 5000 })

		await server.callFunction(parent, "transferToChild", buildMoneyRequest(child, 2000))

		expect(await getBalances(server, child)).toEqual({ parentMinor: 3000, childMinor: 2000, savingsMinor: 0 })
	})

	it("moves money back from the child", async () => {
		const { parent, child } = await createFundedFamily(server, { childMinor: 5000 })

		await server.callFunction(parent, "transferFromChild", buildMoneyRequest(child, 2000))

		expect(await getBalances(server, child)).toEqual({ parentMinor: 2000, childMinor: 3000, savingsMinor: 0 })
	})

	it("moves money once when one request arrives twice at the same time", async () => {
		const { parent, child } = await createFundedFamily(server, { parentMinor: 5000 })
		const request = buildMoneyRequest(child, 2000)

		await Promise.all([1, 2].map(() => server.callFunction(parent, "transferToChild", request)))

		expect(await getBalances(server, child)).toEqual({ parentMinor: 3000, childMinor: 2000, savingsMinor: 0 })
	})

	it("notifies the child with the note", async () => {
		const { parent, child } = await createFundedFamily(server, { parentMinor: 5000 })

		await server.callFunction(parent, "transferToChild", {
			...buildMoneyRequest(child, 2000),
			note: "For the book fair",
		})

		expect(await server.listNotifications(child)).toMatchObject([
			{
				title: { en: "Sara sent you SAR 20.00", ar: "وصلك \u206620.00\u2069 ر.س من Sara" },
				body: { en: "For the book fair" },
			},
		])
	})

	it("fails with the shortfall when the parent wallet is too low", async () => {
		const { parent, child } = await createFundedFamily(server, { parentMinor: 500 })

		await expect(
			server.callFunction(parent, "transferToChild", buildMoneyRequest(child, 2000)),
		).rejects.toMatchObject({
			code: "insufficient-balance",
			details: { shortfallMinor: 1500 },
		})
	})

	it("credits the parent nothing when the child cannot cover it", async () => {
		const { parent, child } = await createFundedFamily(server, { childMinor: 500 })

		const transfer = server.callFunction(parent, "transferFromChild", buildMoneyRequest(child, 2000))

		await expect(transfer).rejects.toMatchObject({ code: "insufficient-child-balance" })
		expect(await getBalances(server, child)).toEqual({ parentMinor: 0, childMinor: 500, savingsMinor: 0 })
	})

	it.each([0, -500, 12.5, 10_000_001])("rejects amountMinor=%d", async (amountMinor) => {
		const { parent, child } = await createFundedFamily(server, { parentMinor: 5000 })

		await expect(
			server.callFunction(parent, "transferToChild", buildMoneyRequest(child, amountMinor)),
		).rejects.toMatchObject({
			code: "invalid-input",
			details: { field: "amountMinor" },
		})
	})

	it("fails when the child is no longer at the school that the sender saw", async () => {
		const { parent, child } = await createFundedFamily(server, { parentMinor: 5000 })
		const request = { ...buildMoneyRequest(child, 100), schoolId: "formerSchool" }

		await expect(server.callFunction(parent, "transferToChild", request)).rejects.toMatchObject({
			code: "wallet-school-changed",
		})
	})
})

describe("a savings goal", () => {
	it("holds deposits apart from spendable money", async () => {
		const { child } = await createSavingsFixture()

		expect(await getBalances(server, child)).toEqual({ parentMinor: 0, childMinor: 4000, savingsMinor: 6000 })
	})

	it("returns a withdrawal to the wallet", async () => {
		const { child } = await createSavingsFixture()

		await server.callFunction(child, "moveSavings", {
			...buildMoneyRequest(child, 1000),
			direction: "withdrawal",
		})

		expect(await getBalances(server, child)).toMatchObject({ childMinor: 5000, savingsMinor: 5000 })
	})

	it.each([
		["deposit", 4001, "insufficient-child-balance"],
		["withdrawal", 6001, "insufficient-savings"],
	] as const)("rejects a %s of %i with %s", async (direction, amountMinor, code) => {
		const { child } = await createSavingsFixture()

		await expect(
			server.callFunction(child, "moveSavings", { ...buildMoneyRequest(child, amountMinor), direction }),
		).rejects.toMatchObject({ code })
	})

	it("issues no achievement below its target", async () => {
		const { child } = await createSavingsFixture()

		expect(await server.listWhere(certificatesCollection, "childId", child.id)).toEqual([])
	})

	it("issues one achievement however often its target is met", async () => {
		const { child } = await createSavingsFixture()

		for (const direction of ["deposit", "withdrawal", "deposit"] as const) {
			await server.callFunction(child, "moveSavings", { ...buildMoneyRequest(child, 2000), direction })
		}

		expect(await server.listWhere(certificatesCollection, "childId", child.id)).toMatchObject([
			{ kind: "achievement" },
		])
	})

	it("makes its money spendable when it is closed", async () => {
		const { child } = await createSavingsFixture()

		await server.callFunction(child, "closeSavingsGoal", { childId: child.id })

		expect(await getBalances(server, child)).toMatchObject({ childMinor: 10_000, savingsMinor: 0 })
	})

	it("notifies the adults when the child starts it", async () => {
		const { guardian } = await createSavingsFixture()

		expect(await server.listNotifications(guardian)).toMatchObject([
			{ title: { en: "Layla is saving up SAR 80.00" }, body: { en: "Roller skates" } },
		])
	})

	it("rejects a title of 121 characters", async () => {
		const { child } = await createTestFamily(server)
		const input = {
			childId: child.id,
			title: "a".repeat(121),
			illustration: "bicycle",
			targetMinor: 100,
		} as const

		await expect(server.callFunction(child, "setSavingsGoal", input)).rejects.toMatchObject({
			code: "invalid-input",
			details: { field: "title" },
		})
	})
})

describe("a child who leaves", () => {
	async function moveToKuwaitiSchool() {
		const [fixture, school] = await Promise.all([
			createSavingsFixture(),
			createTestSchool(server, { currency: "KWD" }),
		])
		await server.database.runTransaction((transaction) =>
			requestEnrollment(transaction, fixture.child.id, school, "4B"),
		)
		return fixture
	}

	it("returns wallet and savings to the former school's parent wallet", async () => {
		const { child } = await moveToKuwaitiSchool()

		expect(await getBalances(server, child)).toMatchObject({ parentMinor: 10_000 })
	})

	it("takes no money to the new school", async () => {
		const { child } = await moveToKuwaitiSchool()

		const movedChild = await server.database.get(childrenCollection, child.id)
		expect(await getBalances(server, movedChild)).toEqual({ parentMinor: 0, childMinor: 0, savingsMinor: 0 })
	})

	it("is named in no ledger entry after removal", async () => {
		const { family, parent, child } = await createSavingsFixture()
		await server.callFunction(parent, "transferFromChild", {
			...buildMoneyRequest(child, 100),
			note: "Lost scarf",
		})

		await server.callFunction(parent, "removeChild", { childId: child.id })

		const entries = await server.listWhere(walletTransactionsCollection, "familyId", family.id)
		expect(entries).toHaveLength(9)
		expect(JSON.stringify(entries)).not.toMatch(/Layla|Roller skates|Lost scarf/)
	})
})
