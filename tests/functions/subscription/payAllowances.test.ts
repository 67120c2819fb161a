import { type Child, DAY_MS } from "@najma/domain"
import { payAllowances } from "../../../functions/src/subscription/payAllowances"
import { postParentWalletEntry } from "../../../functions/src/wallet/ledger"
import { createTestChild, type TestFamily } from "../../support/builders"
import { createTestServer } from "../../support/server"
import { buildMoneyEntry, createPlusFamily, getBalances } from "../../support/wallet"

/** A Tuesday. */
const START_INSTANT = "2025-03-11T07:00:00.000Z"
const FIRST_PAYMENT_INSTANT = "2025-03-16T04:00:00.000Z"

const server = createTestServer()

beforeEach(() => server.clock.setTime(START_INSTANT))

function setSundayAllowance({ parent }: TestFamily, child: Child, amountMinor: number) {
	return server.callFunction(parent, "setAllowance", {
		childId: child.id,
		amountMinor,
		schedule: { frequency: "weekly", weekday: 0 },
	})
}

/** Layla gets 25.00 every Sunday, and the clock is at the first pay day. */
async function createDueAllowance(parentMinor: number) {
	const fixture = await createPlusFamily(server, { parentMinor })
	await setSundayAllowance(fixture, fixture.child, 2500)
	server.clock.setTime(FIRST_PAYMENT_INSTANT)
	return fixture
}

describe("payAllowances", () => {
	it("pays once when two runs overlap", async () => {
		const { child } = await createDueAllowance(10_000)

		await Promise.all([payAllowances(server), payAllowances(server)])

		expect(await getBalances(server, child)).toMatchObject({ parentMinor: 7500, childMinor: 2500 })
	})

	it.each([
		[0, 2500],
		[6, 2500],
		[7, 5000],
	])("run again %i days later has paid a total of %i", async (dayCount, expectedMinor) => {
		const { child } = await createDueAllowance(10_000)
		await payAllowances(server)
		server.clock.advanceTime(dayCount * DAY_MS)

		await payAllowances(server)

		expect(await getBalances(server, child)).toMatchObject({ childMinor: expectedMinor })
	})

	it("notifies the owner of an insufficient balance once per period", async () => {
		const { parent } = await createDueAllowance(1000)
		await payAllowances(server)

		await payAllowances(server)

		expect(await server.listNotifications(parent)).toMatchObject([
			{ body: { en: "Balance too low: need SAR 15.00 more. We’ll pay it after you top up." } },
			{ kind: "subscriptionActivated" },
		])
	})

	it("pays a waiting allowance after a top-up", async () => {
		const { child } = await createDueAllowance(1000)
		await payAllowances(server)
		await server.database.runTransaction((transaction) =>
			postParentWalletEntry(transaction, child, buildMoneyEntry(1500)),
		)

		await payAllowances(server)

		expect(await getBalances(server, child)).toMatchObject({ parentMinor: 0, childMinor: 2500 })
	})

	it("pays nothing after Najma Plus has ended", async () => {
		const { child } = await createDueAllowance(10_000)
		server.clock.advanceTime(28 * DAY_MS)

		await payAllowances(server)

		expect(await getBalances(server, child)).toMatchObject({ childMinor: 0 })
	})

	it("pays nothing after the owner stops the allowance", async () => {
		const { parent, child } = await createDueAllowance(10_000)
		await server.callFunction(parent, "stopAllowance", { childId: child.id })

		await payAllowances(server)

		expect(await getBalances(server, child)).toMatchObject({ childMinor: 0 })
	})
})

describe("payAllowances for siblings", () => {
	/** Layla's 25.00 and the `siblingMinor` of Omar, who was added after her, are both due. */
	async function createSiblingAllowances(parentMinor: number, siblingMinor: number) {
		const fixture = await createPlusFamily(server, { parentMinor })
		const sibling = await createTestChild(server, fixture, { name: "Omar Haddad" })
		await setSundayAllowance(fixture, fixture.child, 2500)
		await setSundayAllowance(fixture, sibling, siblingMinor)
		server.clock.setTime(FIRST_PAYMENT_INSTANT)
		return { ...fixture, sibling }
	}

	async function listWalletBalances(children: Child[]) {
		return Promise.all(children.map(async (child) => (await getBalances(server, child)).childMinor))
	}

	async function listShortfalls({ parent }: TestFamily) {
		const notifications = await server.listNotifications(parent)
		return notifications
			.filter(({ kind }) => kind === "allowanceUnfunded")
			.map(({ body }) => /SAR \d+\.\d+/.exec(body.en)?.[0])
			.sort()
	}

	it("pays the child who was added first when the wallet covers either but not both", async () => {
		const { child, sibling } = await createSiblingAllowances(3000, 1000)

		await payAllowances(server)

		expect(await listWalletBalances([child, sibling])).toEqual([2500, 0])
	})

	it("pays a later child when the wallet cannot cover the first", async () => {
		const { child, sibling } = await createSiblingAllowances(2000, 1000)

		await payAllowances(server)

		expect(await listWalletBalances([child, sibling])).toEqual([0, 1000])
	})

	it("reports the shortfall that remains after a sibling is paid", async () => {
		const fixture = await createSiblingAllowances(2000, 1000)

		await payAllowances(server)

		expect(await listShortfalls(fixture)).toEqual(["SAR 15.00"])
	})

	it("counts the balance towards only one of two shortfalls", async () => {
		const fixture = await createSiblingAllowances(500, 1000)

		await payAllowances(server)

		expect(await listShortfalls(fixture)).toEqual(["SAR 10.00", "SAR 20.00"])
	})
})
