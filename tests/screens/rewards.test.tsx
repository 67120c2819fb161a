import { giftsCollection, usersCollection } from "@najma/domain"
import { screen } from "@testing-library/react-native"
import { fillField, pressButton, pressRole } from "../support/interactions"
import { renderApp } from "../support/renderApp"
import { createRewardsFixture, type RewardsFixture } from "../support/rewards"
import { connectAppServer } from "../support/server"

const server = connectAppServer()
let fixture: RewardsFixture

beforeEach(async () => {
	fixture = await createRewardsFixture(server, 40)
})

describe("the parent's rewards", () => {
	function openRewards(path = "rewards") {
		return renderApp({ user: fixture.parent, path })
	}

	it("lists a gift that was added from a suggestion", async () => {
		await openRewards()
		await pressButton("New gift")
		await pressButton("Film night")

		await pressButton("Add gift")

		expect(await screen.findByRole("button", { name: "Edit Film night" })).toBeVisible()
	})

	it("returns to the list after deleting an edited gift", async () => {
		await fixture.createGift()
		await openRewards()
		await pressButton("Edit Ice cream")
		await fillField("Gift name", "Sundae")
		await pressButton("Delete gift")
		await screen.findByText("Delete “Ice cream”?")

		await pressButton("Delete gift")

		expect(await screen.findByText("No gifts on offer")).toBeVisible()
	})

	it("shows the money reward of a new goal", async () => {
		await openRewards()
		await pressButton("New goal")
		await pressButton("Cinema trip")
		await pressRole("radio", "Money")
		await fillField("Amount", "١٢٫٥")

		await pressButton("Set goal")

		expect(await screen.findByText("Reward: SAR 12.50")).toBeVisible()
	})

	it("shows a goal's money reward in the display currency", async () => {
		await fixture.createGoal({ reward: { type: "wallet", amountMinor: 3750 } })
		await server.updateDocument(usersCollection, fixture.parent.id, { currency: "USD" })

		await openRewards()

		expect(await screen.findByText("Reward: ≈ USD 10.00")).toBeVisible()
	})

	it("shows a field error for a target below the balance", async () => {
		await openRewards("rewards/new-goal")
		await fillField("Goal", "Zoo")
		await fillField("Stars to reach", "30")

		await pressButton("Set goal")

		expect(await screen.findByText("Choose more stars than your child already has")).toBeVisible()
	})

	it("grants a requested gift with one tap", async () => {
		const giftId = await fixture.createRequestedGift()
		await openRewards()

		await pressButton("Approve Ice cream")

		await screen.findByText("No gifts on offer")
		expect(await fixture.findGift(giftId)).toMatchObject({ status: "granted" })
	})

	it("offers a top-up when the wallet cannot cover a goal's reward", async () => {
		await fixture.fundParentWallet(500)
		await fixture.createReachedGoal({ type: "wallet", amountMinor: 2000 })
		await openRewards()

		await pressButton("Approve Aquarium")

		expect(await screen.findByRole("button", { name: "Top up SAR 15.00" })).toBeOnTheScreen()
	})

	it("copies a granted gift on Offer again", async () => {
		await server.callFunction(fixture.parent, "redeemGiftForChild", {
			giftId: await fixture.createGift(),
			revision: 0,
			childId: fixture.child.id,
		})
		await openRewards("rewards/gifts")

		await pressButton("Offer Ice cream again")

		await screen.findByText("It’s on offer again")
		const gifts = await server.listWhere(giftsCollection, "familyId", fixture.family.id)
		expect(gifts.map(({ status }) => status).sort()).toEqual(["available", "granted"])
	})
})

describe("the guardian's rewards", () => {
	it("shows a request without the owner's actions", async () => {
		await fixture.createRequestedGift()

		await renderApp({ user: fixture.guardian, path: "rewards" })

		await screen.findByText("Requested")
		expect(screen.queryByRole("button", { name: /Approve|New gift|New goal/ })).toBeNull()
	})
})

describe("the child's rewards", () => {
	function openRewards() {
		return renderApp({ user: fixture.child, path: "rewards" })
	}

	it("fills the goal's bar by the star balance", async () => {
		await fixture.createGoal({ targetStars: 50 })

		await openRewards()

		await screen.findByText("Goal · 40 of 50 stars")
		expect(screen.getByRole("progressbar", { name: "Aquarium" })).toHaveAccessibilityValue({ now: 80 })
	})

	it("shows a redeemed gift as requested", async () => {
		await fixture.createGift()
		await openRewards()
		await pressButton("Redeem Ice cream")

		await pressButton("Redeem for 30 stars")

		expect(await screen.findByRole("button", { name: "Requested: Ice cream" })).toBeVisible()
	})

	it("shows the star shortfall instead of Redeem", async () => {
		await fixture.createGift({ starCost: 100 })

		await openRewards()

		expect(await screen.findByText("60 more stars")).toBeVisible()
		expect(screen.queryByRole("button", { name: "Redeem Ice cream" })).toBeNull()
	})

	it("lists a redemption in the star history", async () => {
		await fixture.createRequestedGift()
		await openRewards()

		await pressButton(/Star history/)

		expect(await screen.findByText("−30")).toBeOnTheScreen()
	})
})
