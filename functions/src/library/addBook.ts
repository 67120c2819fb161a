import {
	booksCollection,
	buildBook,
	getRequestDocumentId,
	type HandlerInput,
	type OperationOutput,
} from "@najma/domain"
import type { StaffContext } from "../core/context"
import { requireSameRequest } from "../core/requireSameRequest"

export async function addBook(
	{ requestId, ...fields }: HandlerInput<"addBook">,
	{ database, caller }: StaffContext,
): Promise<OperationOutput<"addBook">> {
	const bookId = getRequestDocumentId(caller.id, requestId)
	await database.runTransaction(async (transaction) => {
		const existingBook = await transaction.find(booksCollection, bookId)
		if (existingBook) return requireSameRequest(existingBook, fields)
		transaction.set(
			booksCollection,
			buildBook({ ...fields, id: bookId, schoolId: caller.schoolId, lentCount: 0, isArchived: false }),
		)
	})
	return { bookId }
}
