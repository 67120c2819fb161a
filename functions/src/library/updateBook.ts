import {
	AppError,
	bookCoverSchema,
	booksCollection,
	buildBook,
	type HandlerInput,
	loansCollection,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"

export async function updateBook(
	{ bookId, ...fields }: HandlerInput<"updateBook">,
	{ database, caller }: StaffContext,
): Promise<void> {
	await database.runTransaction(async (transaction) => {
		const book = await getSchoolDocument(transaction, caller, booksCollection, bookId)
		if (fields.copyCount < book.lentCount) {
			throw new AppError(
				"copy-count-too-low",
				`bookId=${bookId}: copyCount=${fields.copyCount} is below lentCount=${book.lentCount}`,
			)
		}
		transaction.set(booksCollection, buildBook({ ...book, ...fields }))
	})
	await database.updateWhere(loansCollection, "bookId", bookId, bookCoverSchema.parse(fields))
}
