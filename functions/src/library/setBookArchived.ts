import { booksCollection, type HandlerInput } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"

/** An archived book leaves the catalogue and cannot be lent. Its open loans can still be returned. */
export function setBookArchived(
	{ bookId, isArchived }: HandlerInput<"setBookArchived">,
	{ database, caller }: StaffContext,
): Promise<void> {
	return database.runTransaction(async (transaction) => {
		const book = await getSchoolDocument(transaction, caller, booksCollection, bookId)
		transaction.update(booksCollection, book.id, { isArchived })
	})
}
