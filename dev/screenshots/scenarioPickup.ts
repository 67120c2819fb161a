import {
	handoverCodesCollection,
	notificationsCollection,
	pickupGroupsCollection,
	pickupPositionsCollection,
	schoolsCollection,
} from "@najma/domain"
import type { Page } from "playwright-core"
import { getRoutePoint } from "../fakes/dismissal/simulatedDrive"
import { SEED_ACCOUNTS, SEED_SCHOOL_ID } from "../seed/accounts"
import { createSeedContext } from "../seed/seedContext"

const { layla, omar } = SEED_ACCOUNTS
const REQUEST_ID = "screenshot"
const CHILD_IDS = [layla.id, omar.id]
const NEARBY_DISTANCE_METERS = 850

type ScenarioPickup = {
	/** Starts a pickup for Layla and Omar, with the picker 850 m from the school. */
	startPickup: (page: Page) => Promise<void>
	lockCode: () => Promise<void>
	/** Deletes the pickup and its notifications. */
	deletePickup: () => Promise<void>
}

/** Returns the server-side steps of a pickup that exists only during one capture. */
export function createScenarioPickup(picker: { id: string }): ScenarioPickup {
	const groupId = `${picker.id}_${REQUEST_ID}`
	return {
		async startPickup(page) {
			const { database, callFunction, clock } = createSeedContext()
			const school = await database.get(schoolsCollection, SEED_SCHOOL_ID)
			const position = getRoutePoint(school.location, NEARBY_DISTANCE_METERS)
			await page.evaluate(
				(coordinates) => najmaPreview.services.locationProvider.setPosition(coordinates),
				position,
			)
			await callFunction(picker, "startPickup", {
				requestId: REQUEST_ID,
				schoolId: school.id,
				childIds: CHILD_IDS,
			})
			await callFunction(picker, "advancePickup", { groupId, status: "nearby" })
			await database.updateWhere(pickupPositionsCollection, "id", groupId, {
				lastLat: position.latitude,
				lastLng: position.longitude,
				updatedAt: clock.getNow().toISOString(),
			})
		},
		lockCode: () =>
			createSeedContext().database.updateWhere(pickupGroupsCollection, "id", groupId, { isCodeLocked: true }),
		async deletePickup() {
			const { database } = createSeedContext()
			const { startedAt } = await database.get(pickupGroupsCollection, groupId)
			await database.deleteMatches({
				collection: notificationsCollection,
				where: [["createdAt", ">=", startedAt]],
				limit: 100,
			})
			await database.runTransaction((transaction) => {
				transaction.delete(pickupGroupsCollection, groupId)
				transaction.delete(handoverCodesCollection, groupId)
				transaction.delete(pickupPositionsCollection, groupId)
			})
		},
	}
}
