import { bookFieldsSchema, booksCollection } from "@najma/domain"
import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { BookForm } from "../../components/library/BookForm"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLiveDocument } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"

export function EditBookScreen({ route }: StaticScreenProps<{ bookId: string }>): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const { bookId } = route.params
	const result = useLiveDocument(booksCollection, bookId)
	return (
		<QueryScreen title={t("library.form.editTitle")} result={result}>
			{(book) => (
				<BookForm
					screenTitle={t("library.form.editTitle")}
					initialFields={bookFieldsSchema.parse(book)}
					onSave={(fields) => callFunction("updateBook", { ...fields, bookId })}
				/>
			)}
		</QueryScreen>
	)
}
