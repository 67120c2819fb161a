import { booksCollection } from "@najma/domain"
import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { DeskBookDetail } from "../../components/library/DeskBookDetail"
import { FamilyBookDetail } from "../../components/library/FamilyBookDetail"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { SkeletonBlock } from "../../components/ui/Skeleton"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLiveDocument } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"

export function BookDetailScreen({ route }: StaticScreenProps<{ bookId: string }>): ReactElement {
	const { t } = useLocale()
	const isLibrarian = useCurrentUser().role === "staff"
	const result = useLiveDocument(booksCollection, route.params.bookId)
	return (
		<QueryScreen title={t("library.book.title")} result={result} skeleton={<SkeletonBlock height={360} />}>
			{(book) => (isLibrarian ? <DeskBookDetail book={book} /> : <FamilyBookDetail book={book} />)}
		</QueryScreen>
	)
}
