import type { Book } from "@najma/domain"
import type { ReactElement } from "react"
import { ListRow } from "../ui/ListRow"
import { BookCover } from "./BookCover"

export function BookRow({ book }: { book: Book }): ReactElement {
	return <ListRow leading={<BookCover book={book} width={44} />} title={book.title} subtitle={book.author} />
}
