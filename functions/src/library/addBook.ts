import {
	booksCollection,
	buildBook,
	getRequestDocumentId,
	type HandlerInput,
	type OperationOutput,
} from "@najma/domain"
import type { StaffContext } from "../core/context"

export async function addBook(
	{ requestId, ...fields }: HandlerInput<"addBook">,
	{ database, caller }: StaffContext,
): Promise<OperationOutput<"addBook">> {
	const bookId = getRequestDocumentId(caller.id, requestId)
	await database.runTransaction(async (transaction) => {
		if (await transaction.find(booksCollection, bookId)) return
		transaction.set(
			booksCollection,
			buildBook({ ...fields, id: bookId, schoolId: caller.schoolId, lentCount: 0, isArchived: false }),
		)
	})
	return { bookId }
}
