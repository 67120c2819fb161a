import type { ServerArea } from "../core/area"
import { addBook } from "./addBook"
import { lendBook } from "./lendBook"
import { renewLoan } from "./renewLoan"
import { returnBook } from "./returnBook"
import { sendLoanReminders } from "./sendLoanReminders"
import { setBookArchived } from "./setBookArchived"
import { updateBook } from "./updateBook"

export const libraryArea: ServerArea<"library"> = {
	handlers: { addBook, lendBook, renewLoan, returnBook, setBookArchived, updateBook },
	jobs: { sendLoanReminders: { schedule: "every 30 minutes", run: sendLoanReminders } },
}
