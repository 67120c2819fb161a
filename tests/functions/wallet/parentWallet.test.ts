import { cashTransactionsCollection, DAY_MS, getRequestDocumentId, topUpsCollection } from "@najma/domain"
import { runLifecycleHooks } from "../../../functions/src/lifecycle"
import {
	type PaymentVerification,
	unavailablePaymentVerifier,
} from "../../../functions/src/wallet/paymentVerifier"
import { settleTopUps } from "../../../functions/src/wallet/settleTopUp"
import { createTestFamily, createTestSchool, createTestStaff } from "../../support/builders"
import { createTestServer, TEST_NOW } from "../../support/server"
import { buildMoneyRequest, createFundedFamily, getBalances } from "../../support/wallet"

const server = createTestServer()
const PAID: PaymentVerification = { status: "paid", amountMinor: 5000, currency: "SAR" }

beforeEach(() => server.clock.setTime(TEST_NOW))

/** Starts a top-up of 50.00, for which the provider answers `payment`. */
async function startTopUp(payment: PaymentVerification) {
	const fixture = await createTestFamily(server)
	const { topUpId } = await server.callFunction(
		fixture.parent,
		"startTopUp",
		buildMoneyRequest(fixture.child, 5000),
	)
	server.paymentVerifier.setResult(topUpId, payment)
	return { ...fixture, topUpId }
}

async function createOfficeFixture(parentMinor = 0) {
	const fixture = await createFundedFamily(server, { parentMinor })
	return { ...fixture, admin: await createTestStaff(server, fixture.school, ["admin"]) }
}

/** Records 100.00 of cash into an empty wallet. */
async function recordDeposit() {
	const fixture = await createOfficeFixture()
	const request = buildMoneyRequest(fixture.child, 10_000)
	await server.callFunction(fixture.admin, "recordCashDeposit", request)
	return { ...fixture, request, depositId: getRequestDocumentId(fixture.admin.id, request.requestId) }
}

/** Requests 30.00 from a wallet of 100.00. */
async function requestPayout() {
	const fixture = await createOfficeFixture(10_000)
	const request = buildMoneyRequest(fixture.child, 3000)
	await server.callFunction(fixture.parent, "requestPayout", request)
	return { ...fixture, payoutId: getRequestDocumentId(fixture.parent.id, request.requestId) }
}

describe("a card top-up", () => {
	it("is credited once when it is confirmed twice at the same time", async () => {
		const { parent, child, topUpId } = await startTopUp(PAID)

		await Promise.all([1, 2].map(() => server.callFunction(parent, "confirmTopUp", { topUpId })))

		expect(await getBalances(server, child)).toMatchObject({ parentMinor: 5000 })
	})

	it.each<[string, PaymentVerification, string]>([
		["is still processing", { status: "pending" }, "pending"],
		["was refused", { status: "refused" }, "refused"],
		["was never made", { status: "notFound" }, "created"],
		["was for a smaller amount", { ...PAID, amountMinor: 50 }, "refused"],
		["was in another currency", { ...PAID, currency: "EGP" }, "refused"],
	])("is not credited when the payment %s", async (_, payment, expectedStatus) => {
		const { parent, child, topUpId } = await startTopUp(payment)

		const { status } = await server.callFunction(parent, "confirmTopUp", { topUpId })

		expect(status).toBe(expectedStatus)
		expect(await getBalances(server, child)).toMatchObject({ parentMinor: 0 })
	})

	it("cannot start at a school where the family has no child", async () => {
		const { parent, child } = await createTestFamily(server)
		const request = { ...buildMoneyRequest(child, 5000), schoolId: (await createTestSchool(server)).id }

		await expect(server.callFunction(parent, "startTopUp", request)).rejects.toMatchObject({
			code: "not-found",
		})
	})

	it("is requested from the owner once when a guardian's call is retried", async () => {
		const { parent, guardian, child } = await createTestFamily(server)
		const request = buildMoneyRequest(child, 1500)
		await server.callFunction(guardian, "requestOwnerTopUp", request)

		await server.callFunction(guardian, "requestOwnerTopUp", request)

		expect(await server.listNotifications(parent)).toMatchObject([
			{
				title: { en: "Karim asks you to top up" },
				body: { en: "Your wallet needs SAR 15.00 more to pay a reward." },
			},
		])
	})
})

describe("settleTopUps", () => {
	it("credits a payment that the app never confirmed", async () => {
		const { child } = await startTopUp(PAID)

		await settleTopUps(server)

		expect(await getBalances(server, child)).toMatchObject({ parentMinor: 5000 })
	})

	it("notifies the payer of a refusal", async () => {
		const { parent } = await startTopUp({ status: "refused" })

		await settleTopUps(server)

		expect(await server.listNotifications(parent)).toMatchObject([{ kind: "topUpRefused" }])
	})

	it("cancels a checkout that was abandoned a day ago", async () => {
		const { topUpId } = await startTopUp({ status: "notFound" })
		server.clock.advanceTime(DAY_MS)

		await settleTopUps(server)

		expect(await server.database.get(topUpsCollection, topUpId)).toMatchObject({ status: "cancelled" })
	})

	it("credits nothing in a deployment with no provider", async () => {
		const { child } = await startTopUp(PAID)

		await settleTopUps({ ...server, paymentVerifier: unavailablePaymentVerifier })

		expect(await getBalances(server, child)).toMatchObject({ parentMinor: 0 })
	})
})

describe("a cash deposit", () => {
	it("credits the parent wallet once when the call is retried", async () => {
		const { admin, child, request } = await recordDeposit()

		await server.callFunction(admin, "recordCashDeposit", request)

		expect(await getBalances(server, child)).toEqual({ parentMinor: 10_000, childMinor: 0, savingsMinor: 0 })
	})

	it("notifies the owner", async () => {
		const { parent } = await recordDeposit()

		expect(await server.listNotifications(parent)).toMatchObject([
			{ body: { en: "The school office added SAR 100.00 to your wallet." } },
		])
	})

	it("is debited from the wallet when it is reversed", async () => {
		const { admin, child, depositId } = await recordDeposit()

		await server.callFunction(admin, "reverseCashDeposit", { depositId })

		expect(await getBalances(server, child)).toMatchObject({ parentMinor: 0 })
	})

	it("cannot be reversed after 24 hours", async () => {
		const { admin, depositId } = await recordDeposit()
		server.clock.advanceTime(DAY_MS)

		await expect(server.callFunction(admin, "reverseCashDeposit", { depositId })).rejects.toMatchObject({
			code: "deposit-not-reversible",
		})
	})

	it("cannot be reversed once the family has used it", async () => {
		const { admin, parent, child, depositId } = await recordDeposit()
		await server.callFunction(parent, "transferToChild", buildMoneyRequest(child, 100))

		await expect(server.callFunction(admin, "reverseCashDeposit", { depositId })).rejects.toMatchObject({
			code: "deposit-already-spent",
		})
	})
})

describe("a payout", () => {
	it("is debited from the wallet when it is requested", async () => {
		const { child } = await requestPayout()

		expect(await getBalances(server, child)).toMatchObject({ parentMinor: 7000 })
	})

	it("is refused when its requestId is repeated with another amount", async () => {
		const { parent, child } = await createFundedFamily(server, { parentMinor: 10_000 })
		const request = buildMoneyRequest(child, 3000)
		await server.callFunction(parent, "requestPayout", request)

		const retry = server.callFunction(parent, "requestPayout", { ...request, amountMinor: 4000 })

		await expect(retry).rejects.toMatchObject({ code: "request-already-saved" })
	})

	it("notifies the school's administrators", async () => {
		const { admin } = await requestPayout()

		expect(await server.listNotifications(admin)).toMatchObject([
			{ body: { en: "Sara Haddad asks to collect SAR 30.00." } },
		])
	})

	it.each([
		[7000, true],
		[10_000, false],
	])("leaves a balance of %i when isPaid is %s", async (expectedMinor, isPaid) => {
		const { admin, child, payoutId } = await requestPayout()

		await server.callFunction(admin, "decidePayout", { payoutId, isPaid })

		expect(await getBalances(server, child)).toMatchObject({ parentMinor: expectedMinor })
	})

	it("returns to the wallet once when the owner's cancellation is retried", async () => {
		const { parent, child, payoutId } = await requestPayout()
		await server.callFunction(parent, "cancelPayout", { payoutId })

		await server.callFunction(parent, "cancelPayout", { payoutId })

		expect(await getBalances(server, child)).toMatchObject({ parentMinor: 10_000 })
	})

	it("cannot be cancelled after it is paid", async () => {
		const { admin, parent, payoutId } = await requestPayout()
		await server.callFunction(admin, "decidePayout", { payoutId, isPaid: true })

		await expect(server.callFunction(parent, "cancelPayout", { payoutId })).rejects.toMatchObject({
			code: "payout-already-closed",
		})
	})

	it("cannot be paid again by a second administrator", async () => {
		const { admin, school, payoutId } = await requestPayout()
		const secondAdmin = await createTestStaff(server, school, ["admin"])
		await server.callFunction(admin, "decidePayout", { payoutId, isPaid: true })

		await expect(
			server.callFunction(secondAdmin, "decidePayout", { payoutId, isPaid: true }),
		).rejects.toMatchObject({ code: "payout-already-closed" })
	})

	it("cannot be requested while another is open", async () => {
		const { parent, child } = await requestPayout()

		await expect(
			server.callFunction(parent, "requestPayout", buildMoneyRequest(child, 100)),
		).rejects.toMatchObject({ code: "payout-already-requested" })
	})

	it("cannot exceed the balance", async () => {
		const { parent, child } = await createOfficeFixture(500)

		await expect(
			server.callFunction(parent, "requestPayout", buildMoneyRequest(child, 501)),
		).rejects.toMatchObject({ code: "insufficient-balance" })
	})

	it("becomes an anonymous, cancelled record when the family is deleted", async () => {
		const { family, payoutId } = await requestPayout()

		await runLifecycleHooks("onFamilyDelete", server, family.id)

		expect(await server.database.get(cashTransactionsCollection, payoutId)).toMatchObject({
			status: "cancelled",
			ownerName: null,
		})
	})
})
