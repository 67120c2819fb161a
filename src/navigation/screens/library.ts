import { AddBookScreen } from "../../screens/library/AddBookScreen"
import { BookDetailScreen } from "../../screens/library/BookDetailScreen"
import { EditBookScreen } from "../../screens/library/EditBookScreen"
import { LendBookScreen } from "../../screens/library/LendBookScreen"
import { LibraryDeskScreen } from "../../screens/library/LibraryDeskScreen"
import { LibraryScreen } from "../../screens/library/LibraryScreen"
import { ReadingHistoryScreen } from "../../screens/library/ReadingHistoryScreen"
import { FAMILY_MEMBERS } from "../accessGroups"
import type { ScreenDefinitions } from "../screenDefinition"

export const libraryScreens = {
	Library: { component: LibraryScreen, access: FAMILY_MEMBERS, path: "library" },
	ReadingHistory: {
		component: ReadingHistoryScreen,
		access: FAMILY_MEMBERS,
		path: "library/history",
	},
	BookDetail: {
		component: BookDetailScreen,
		access: [...FAMILY_MEMBERS, "librarian"],
		path: "books/:bookId",
	},
	LibraryDesk: {
		component: LibraryDeskScreen,
		access: ["librarian"],
		path: "library",
		tab: { labelKey: "library.title", icon: "library", position: 3.5 },
	},
	AddBook: { component: AddBookScreen, access: ["librarian"], path: "library/new" },
	EditBook: { component: EditBookScreen, access: ["librarian"], path: "books/:bookId/edit" },
	LendBook: { component: LendBookScreen, access: ["librarian"], path: "books/:bookId/lend" },
} satisfies ScreenDefinitions
