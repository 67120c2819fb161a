import {
	eventsCollection,
	meetingLinksCollection,
	queryEndedClasses,
	queryEndedEvents,
	virtualClassesCollection,
} from "@najma/domain"
import type { ServerContext } from "../core/context"

/** An ended class or event cannot be edited, so it needs no second read before the write. */
export async function archiveEndedSlots({ database, clock }: ServerContext): Promise<void> {
	const now = clock.getNow().toISOString()
	await database.processEach(queryEndedClasses(now), ({ id }) =>
		database.runTransaction((transaction) => {
			transaction.update(virtualClassesCollection, id, { isPast: true })
			transaction.delete(meetingLinksCollection, id)
		}),
	)
	await database.processEach(queryEndedEvents(now), ({ id }) =>
		database.runTransaction((transaction) => transaction.update(eventsCollection, id, { isPast: true })),
	)
}
