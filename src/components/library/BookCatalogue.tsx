import { MAX_TITLE_LENGTH } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import { type BookSearch, useBookSearch } from "../../hooks/library/useBookSearch"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { mapResult } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { SearchBox } from "../form/SearchBox"
import { EmptyState } from "../ui/EmptyState"
import { PagedList } from "../ui/PagedList"
import { BookFilterBar } from "./BookFilterBar"
import { BookGridRow, BookGridSkeleton, groupIntoGridRows } from "./BookGridRow"

type Props = {
	schoolId: string
	/** Shown above the search box. */
	header: ReactNode
	/** Shown between the search box and the filters, until the user types. */
	featuredContent?: ReactNode
}

function NoBooksState({ search }: { search: BookSearch }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const isLibrarian = useCurrentUser().role === "staff"

	if (search.isFiltered) {
		return (
			<EmptyState
				isCompact
				illustration="magnifyingGlassTiltedLeft"
				title={t("library.empty.noMatchTitle")}
				message={t("library.empty.noMatchMessage")}
				action={{ label: t("library.empty.clearFilters"), onPress: search.clearFilters }}
			/>
		)
	}
	return (
		<EmptyState
			isCompact
			illustration="books"
			title={t("library.empty.title")}
			message={t(isLibrarian ? "library.empty.librarianMessage" : "library.empty.familyMessage")}
			action={
				isLibrarian
					? { label: t("library.form.addTitle"), icon: "add", onPress: () => navigation.navigate("AddBook") }
					: undefined
			}
		/>
	)
}

/** The searchable, paged grid of a school's books. It scrolls itself. */
export function BookCatalogue({ schoolId, header, featuredContent }: Props): ReactElement {
	const { t } = useLocale()
	const search = useBookSearch(schoolId)
	const { result, filters, changeFilters } = search
	// After a failed search the controls stay, so that the user can change it.
	const isCatalogueUnavailable = result.error !== undefined && !search.isFiltered

	const searchControls = (
		<>
			<SearchBox
				placeholder={t("library.searchPlaceholder")}
				maxLength={MAX_TITLE_LENGTH}
				value={filters.searchText}
				onChangeText={(searchText) => changeFilters({ searchText })}
			/>
			{filters.searchText === "" && featuredContent}
			<BookFilterBar search={search} />
		</>
	)

	return (
		<PagedList
			layout="cards"
			result={{ ...mapResult(result, groupIntoGridRows), loadNextPage: result.loadNextPage }}
			header={
				<>
					{header}
					{!isCatalogueUnavailable && searchControls}
				</>
			}
			renderRow={({ books }) => <BookGridRow books={books} />}
			skeleton={<BookGridSkeleton />}
			empty={<NoBooksState search={search} />}
		/>
	)
}
