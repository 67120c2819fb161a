import {
	type Announcement,
	announcementsCollection,
	familiesCollection,
	getAdultIds,
	queryAudienceStudents,
} from "@najma/domain"
import type { ServerContext } from "../core/context"
import { notifyUsers } from "./notifyUsers"

const MAX_PREVIEW_LENGTH = 160

/** Notifies each adult in an announcement's audience once, however many of their children are in it. */
export async function notifyAudience({ database }: ServerContext, announcement: Announcement): Promise<void> {
	const text = {
		title: announcement.title,
		body: [...announcement.body].slice(0, MAX_PREVIEW_LENGTH).join(""),
	}
	const notifiedFamilyIds = new Set<string>()

	for await (const students of database.listPages(
		queryAudienceStudents(announcement.schoolId, announcement.audience),
	)) {
		const newStudents = students.filter(({ familyId }) => !notifiedFamilyIds.has(familyId))
		const childIdsByFamily = new Map(newStudents.map(({ familyId, id }) => [familyId, id]))

		await database.runTransaction(async (transaction) => {
			const families = await Promise.all(
				[...childIdsByFamily.keys()].map((familyId) => transaction.find(familiesCollection, familyId)),
			)
			for (const family of families.filter((candidate) => candidate !== null)) {
				notifyUsers(transaction, getAdultIds(family), {
					kind: "announcementPosted",
					childId: childIdsByFamily.get(family.id),
					quotedRecord: { collection: announcementsCollection, id: announcement.id },
					linkParams: { announcementId: announcement.id },
					// A trigger can be delivered more than once.
					idempotencyKey: announcement.id,
					renderText: () => text,
				})
			}
		})
		for (const familyId of childIdsByFamily.keys()) notifiedFamilyIds.add(familyId)
	}
}
