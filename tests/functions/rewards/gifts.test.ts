import { giftsCollection, starTransactionsCollection } from "@najma/domain"
import { runLifecycleHooks } from "../../../functions/src/lifecycle"
import {
	grantGift,
	reserveGift,
	restoreGiftReservation,
} from "../../../functions/src/rewards/giftReservations"
import { createTestChild, createTestFamily } from "../../support/builders"
import { createRewardsFixture, type RewardsFixture } from "../../support/rewards"
import { createTestServer } from "../../support/server"

const server = createTestServer()
let fixture: RewardsFixture

beforeEach(async () => {
	fixture = await createRewardsFixture(server, 100)
})

describe("createGift", () => {
	it("creates one available gift when the request is sent twice", async () => {
		await fixture.createGift({ requestId: "request" })

		await fixture.createGift({ requestId: "request" })

		expect(await server.listWhere(giftsCollection, "familyId", fixture.family.id)).toMatchObject([
			{ name: "Ice cream", starCost: 30, status: "available" },
		])
	})

	it("notifies the child in both languages", async () => {
		await fixture.createGift()

		expect(await server.listNotifications(fixture.child)).toMatchObject([
			{ kind: "giftOffered", title: { en: "A new gift to aim for", ar: "هدية جديدة بانتظارك" } },
		])
	})

	it.each([
		["a zero cost", { starCost: 0 }],
		["a negative cost", { starCost: -5 }],
		["a fractional cost", { starCost: 1.5 }],
		["a cost above 100,000", { starCost: 100_001 }],
		["a name of 121 characters", { name: "a".repeat(121) }],
	])("rejects %s", async (_description, fields) => {
		await expect(fixture.createGift(fields)).rejects.toMatchObject({ code: "invalid-input" })
	})

	it("rejects the 51st open gift", async () => {
		const gift = (await fixture.findGift(await fixture.createGift()))!
		await server.setDocuments(
			giftsCollection,
			Array.from({ length: 49 }, (_, index) => ({ ...gift, id: `${gift.id}-${index}` })),
		)

		await expect(fixture.createGift()).rejects.toMatchObject({
			code: "too-many-gifts",
			details: { limit: 50 },
		})
	})
})

describe("updateGift", () => {
	const fields = { name: "Sundae", illustration: "softIceCream", starCost: 45, childId: null } as const

	it("keeps a child from paying a cost that they did not see", async () => {
		const giftId = await fixture.createGift()
		await server.callFunction(fixture.parent, "updateGift", { ...fields, giftId })

		await expect(
			server.callFunction(fixture.child, "redeemGift", { giftId, revision: 0 }),
		).rejects.toMatchObject({ code: "gift-changed" })
	})

	it("rejects a requested gift", async () => {
		const giftId = await fixture.createRequestedGift()

		await expect(
			server.callFunction(fixture.parent, "updateGift", { ...fields, giftId }),
		).rejects.toMatchObject({ code: "gift-unavailable" })
	})
})

describe("deleteGift", () => {
	it("deletes an available gift", async () => {
		const giftId = await fixture.createGift()

		await server.callFunction(fixture.parent, "deleteGift", { giftId })

		expect(await fixture.findGift(giftId)).toBeNull()
	})

	it("rejects a gift that the child has paid for", async () => {
		const giftId = await fixture.createRequestedGift()

		await expect(server.callFunction(fixture.parent, "deleteGift", { giftId })).rejects.toMatchObject({
			code: "gift-unavailable",
		})
	})
})

describe("gift reservations", () => {
	function reserveGiftForChild(giftId: string, child = fixture.child) {
		return server.database.runTransaction((transaction) => reserveGift(transaction, giftId, child))
	}

	it("keeps a reserved gift from being redeemed", async () => {
		const { id: giftId, revision } = await reserveGiftForChild(await fixture.createGift())

		await expect(
			server.callFunction(fixture.child, "redeemGift", { giftId, revision }),
		).rejects.toMatchObject({ code: "gift-unavailable" })
	})

	it("rejects a gift that is meant for a sibling", async () => {
		const sibling = await createTestChild(server, fixture)
		const giftId = await fixture.createGift({ childId: sibling.id })

		await expect(reserveGiftForChild(giftId)).rejects.toMatchObject({ code: "gift-unavailable" })
	})

	it("rejects another family's gift", async () => {
		const otherFamily = await createTestFamily(server)

		await expect(reserveGiftForChild(await fixture.createGift(), otherFamily.child)).rejects.toMatchObject({
			code: "not-found",
		})
	})

	it("reserves a granted gift again after an undo", async () => {
		const { id: giftId } = await reserveGiftForChild(await fixture.createGift())
		await server.database.runTransaction((transaction) => grantGift(transaction, giftId))

		await server.database.runTransaction((transaction) => restoreGiftReservation(transaction, giftId))

		expect(await fixture.findGift(giftId)).toMatchObject({
			status: "reserved",
			childId: fixture.child.id,
			grantedAt: null,
		})
	})
})

describe("deleting a child", () => {
	it("offers a shared gift that the child had requested to the siblings", async () => {
		const giftId = await fixture.createRequestedGift()

		await runLifecycleHooks("onChildDelete", server, fixture.child)

		expect(await fixture.findGift(giftId)).toMatchObject({ status: "available", childId: null })
	})

	it("deletes the child's own gifts", async () => {
		const giftId = await fixture.createGift({ childId: fixture.child.id })

		await runLifecycleHooks("onChildDelete", server, fixture.child)

		expect(await fixture.findGift(giftId)).toBeNull()
	})

	it("deletes the child's goals", async () => {
		const goalId = await fixture.createGoal({ targetStars: 150 })

		await runLifecycleHooks("onChildDelete", server, fixture.child)

		expect(await fixture.findGoal(goalId)).toBeNull()
	})

	it("keeps the star ledger without its text", async () => {
		await runLifecycleHooks("onChildDelete", server, fixture.child)

		expect(await server.listWhere(starTransactionsCollection, "childId", fixture.child.id)).toMatchObject([
			{ starCount: 100, title: { en: "", ar: "" } },
		])
	})
})

describe("deleting a family", () => {
	it("deletes its shared gifts", async () => {
		const giftId = await fixture.createGift()

		await runLifecycleHooks("onFamilyDelete", server, fixture.family.id)

		expect(await fixture.findGift(giftId)).toBeNull()
	})
})
