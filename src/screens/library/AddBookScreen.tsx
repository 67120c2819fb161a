import type { BookFields } from "@najma/domain"
import type { ReactElement } from "react"
import { BookForm } from "../../components/library/BookForm"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useRequestId } from "../../hooks/useRequestId"

const NEW_BOOK_FIELDS: BookFields = { title: "", author: "", genre: "stories", summary: "", copyCount: 1 }

export function AddBookScreen(): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()
	return (
		<BookForm
			screenTitle={t("library.form.addTitle")}
			initialFields={NEW_BOOK_FIELDS}
			onSave={(fields) => callFunction("addBook", { ...fields, requestId })}
		/>
	)
}
