import * as z from "zod"
import { idSchema, localDateSchema, requestIdSchema } from "../common/fields"
import type { OperationContracts } from "../common/operation"
import { bookFieldsSchema } from "./book"

export const libraryOperations = {
	addBook: {
		access: ["librarian"],
		input: bookFieldsSchema.extend({ requestId: requestIdSchema }),
		output: z.object({ bookId: z.string() }),
	},
	updateBook: { access: ["librarian"], input: bookFieldsSchema.extend({ bookId: idSchema }) },
	setBookArchived: { access: ["librarian"], input: z.object({ bookId: idSchema, isArchived: z.boolean() }) },
	lendBook: {
		access: ["librarian"],
		input: z.object({
			requestId: requestIdSchema,
			bookId: idSchema,
			childId: idSchema,
			dueDate: localDateSchema,
		}),
		output: z.object({ loanId: z.string() }),
	},
	renewLoan: { access: ["librarian"], input: z.object({ loanId: idSchema, dueDate: localDateSchema }) },
	returnBook: { access: ["librarian"], input: z.object({ loanId: idSchema }) },
} as const satisfies OperationContracts
