import { querySubjectNotifications } from "@najma/domain"
import type { Database } from "../core/database"

/** A document whose text a notification repeats. */
export type QuotedRecord = { collection: { name: string }; id: string }

/** Includes the collection, so that it equals no user's or child's id. */
export function getRecordSubjectId({ collection, id }: QuotedRecord): string {
	return `${collection.name}/${id}`
}

/** Removes a deleted record's text from every feed. */
export function deleteRecordNotifications(database: Database, record: QuotedRecord): Promise<void> {
	return database.deleteMatches(querySubjectNotifications(getRecordSubjectId(record)))
}
