import { giftsCollection, starTransactionsCollection } from "@najma/domain"
import { createTestChild } from "../../support/builders"
import { createRewardsFixture, type RewardsFixture } from "../../support/rewards"
import { createTestServer, TEST_NOW } from "../../support/server"

const server = createTestServer()
let fixture: RewardsFixture

beforeEach(async () => {
	fixture = await createRewardsFixture(server, 250)
})

function redeemGift(giftId: string, child = fixture.child) {
	return server.callFunction(child, "redeemGift", { giftId, revision: 0 })
}

function decideRedemption(giftId: string, isApproved: boolean) {
	return server.callFunction(fixture.parent, "decideRedemption", { giftId, revision: 1, isApproved })
}

describe("redeemGift", () => {
	it("takes the stars at once", async () => {
		await redeemGift(await fixture.createGift())

		expect(await fixture.getChild()).toMatchObject({ starBalance: 220 })
	})

	it("adds the gift to the approval queue", async () => {
		const giftId = await fixture.createGift()

		await redeemGift(giftId)

		expect(await fixture.listApprovals()).toMatchObject([
			{ kind: "gift", refId: giftId, revision: 1, starCount: 30 },
		])
	})

	it("notifies the owner", async () => {
		await redeemGift(await fixture.createGift())

		expect(await server.listNotifications(fixture.parent)).toMatchObject([
			{ title: { en: "Layla asked for a gift" } },
		])
	})

	it("charges once when the call is repeated", async () => {
		const giftId = await fixture.createRequestedGift()

		await redeemGift(giftId)

		expect(await fixture.getChild()).toMatchObject({ starBalance: 220 })
	})

	it("accepts two of three concurrent 100-star requests from 250 stars", async () => {
		const giftIds = [
			await fixture.createGift({ starCost: 100 }),
			await fixture.createGift({ starCost: 100 }),
			await fixture.createGift({ starCost: 100 }),
		]

		const results = await Promise.allSettled(giftIds.map((giftId) => redeemGift(giftId)))

		const gifts = await server.listWhere(giftsCollection, "familyId", fixture.family.id)
		expect(gifts.map(({ status }) => status).sort()).toEqual(["available", "requested", "requested"])
		expect(results.filter(({ status }) => status === "rejected")).toMatchObject([
			{ reason: { code: "insufficient-stars", details: { shortfall: 50 } } },
		])
		expect(await fixture.getChild()).toMatchObject({ starBalance: 50 })
	})

	it("rejects a shared gift that a sibling has requested", async () => {
		const sibling = await createTestChild(server, fixture, { starBalance: 100 })
		const giftId = await fixture.createRequestedGift()

		await expect(redeemGift(giftId, sibling)).rejects.toMatchObject({ code: "not-found" })
	})

	it("rejects a late retry after a decline", async () => {
		const giftId = await fixture.createRequestedGift()
		await decideRedemption(giftId, false)

		await expect(redeemGift(giftId)).rejects.toMatchObject({ code: "gift-changed" })
	})
})

describe("decideRedemption", () => {
	let giftId: string

	beforeEach(async () => {
		giftId = await fixture.createRequestedGift()
	})

	it("grants an approved gift", async () => {
		await decideRedemption(giftId, true)

		expect(await fixture.findGift(giftId)).toMatchObject({
			status: "granted",
			childId: fixture.child.id,
			grantedAt: TEST_NOW,
		})
	})

	it("offers a declined gift to every child again", async () => {
		await decideRedemption(giftId, false)

		expect(await fixture.findGift(giftId)).toMatchObject({ status: "available", childId: null })
	})

	it("refunds once when a decline is repeated", async () => {
		await decideRedemption(giftId, false)

		await decideRedemption(giftId, false)

		const entries = await server.listWhere(starTransactionsCollection, "refId", giftId)
		expect(entries.map(({ starCount }) => starCount).sort()).toEqual([-30, 30])
		expect(await fixture.getChild()).toMatchObject({ starBalance: 250 })
	})

	it.each([true, false])("empties the queue when isApproved is %s", async (isApproved) => {
		await decideRedemption(giftId, isApproved)

		expect(await fixture.listApprovals()).toEqual([])
	})

	it.each([
		["giftGranted", true],
		["giftDeclined", false],
	])("sends the child %s when isApproved is %s", async (kind, isApproved) => {
		await decideRedemption(giftId, isApproved)

		expect(await server.listNotifications(fixture.child)).toContainEqual(expect.objectContaining({ kind }))
	})

	it("rejects a decline after an approval", async () => {
		await decideRedemption(giftId, true)

		await expect(decideRedemption(giftId, false)).rejects.toMatchObject({ code: "gift-changed" })
	})
})

describe("cancelRedemption", () => {
	it("returns the stars", async () => {
		const giftId = await fixture.createRequestedGift()

		await server.callFunction(fixture.child, "cancelRedemption", { giftId, revision: 1 })

		expect(await fixture.getChild()).toMatchObject({ starBalance: 250 })
	})

	it("rejects a gift that is already granted", async () => {
		const giftId = await fixture.createRequestedGift()
		await decideRedemption(giftId, true)

		await expect(
			server.callFunction(fixture.child, "cancelRedemption", { giftId, revision: 2 }),
		).rejects.toMatchObject({ code: "gift-changed" })
	})
})

describe("redeemGiftForChild", () => {
	function redeemGiftForChild(giftId: string) {
		return server.callFunction(fixture.parent, "redeemGiftForChild", {
			giftId,
			revision: 0,
			childId: fixture.child.id,
		})
	}

	it("grants the gift at once", async () => {
		const giftId = await fixture.createGift()

		await redeemGiftForChild(giftId)

		expect(await fixture.findGift(giftId)).toMatchObject({ status: "granted", childId: fixture.child.id })
	})

	it("charges once when the call is repeated", async () => {
		const giftId = await fixture.createGift()
		await redeemGiftForChild(giftId)

		await redeemGiftForChild(giftId)

		expect(await fixture.getChild()).toMatchObject({ starBalance: 220 })
	})
})
