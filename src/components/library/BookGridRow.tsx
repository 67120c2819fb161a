import type { Book } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import { useSafeAreaFrame } from "react-native-safe-area-context"
import { theme } from "../../helpers/theme"
import { AppText } from "../ui/AppText"
import { Column, Row } from "../ui/Layout"
import { SkeletonBlock } from "../ui/Skeleton"
import { Touchable } from "../ui/Touchable"
import { AvailabilityPill } from "./AvailabilityPill"
import { BookCover, COVER_HEIGHT_RATIO } from "./BookCover"

const COLUMN_COUNT = 3

export function groupIntoGridRows(books: Book[]): { id: string; books: Book[] }[] {
	return books.flatMap(({ id }, index) =>
		index % COLUMN_COUNT === 0 ? [{ id, books: books.slice(index, index + COLUMN_COUNT) }] : [],
	)
}

function useCoverWidth(): number {
	const contentWidth = useSafeAreaFrame().width - 2 * theme.spacing.lg
	return Math.floor((contentWidth - (COLUMN_COUNT - 1) * theme.spacing.md) / COLUMN_COUNT)
}

const BookTile = memo(function BookTile({ book }: { book: Book }): ReactElement {
	const navigation = useNavigation()
	const width = useCoverWidth()
	return (
		<Touchable
			onPress={() => navigation.navigate("BookDetail", { bookId: book.id })}
			style={[styles.book, { width }]}
		>
			<BookCover book={book} width={width} />
			<Column style={styles.caption}>
				<AppText bold size="small" align="center" numberOfLines={2}>
					{book.title}
				</AppText>
				<AppText size="caption" color="textSecondary" align="center" numberOfLines={1}>
					{book.author}
				</AppText>
			</Column>
			<Column align="center">
				<AvailabilityPill book={book} />
			</Column>
		</Touchable>
	)
})

export function BookGridRow({ books }: { books: Book[] }): ReactElement {
	return (
		<Row align="stretch">
			{books.map((book) => (
				<BookTile key={book.id} book={book} />
			))}
		</Row>
	)
}

export function BookGridSkeleton(): ReactElement {
	const width = useCoverWidth()
	return (
		<Row wrap>
			{Array.from({ length: 2 * COLUMN_COUNT }, (_, index) => (
				<SkeletonBlock key={index} width={width} height={width * COVER_HEIGHT_RATIO} radius="tile" />
			))}
		</Row>
	)
}

const styles = StyleSheet.create({
	book: { gap: theme.spacing.xs, paddingBottom: theme.spacing.xs },
	caption: { flexGrow: 1 },
})
