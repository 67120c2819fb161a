import type { Book } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { AutoDirectionText } from "../ui/AutoDirectionText"
import { Card } from "../ui/Card"
import { Column, Row } from "../ui/Layout"
import { Pill } from "../ui/Pill"
import { AvailabilityPill } from "./AvailabilityPill"
import { BookCover } from "./BookCover"
import { GENRE_STYLES } from "./genreStyles"

type Props = {
	book: Book
	/** The loans that the current user may see. */
	children: ReactNode
}

export function BookSummary({ book, children }: Props): ReactElement {
	const { t } = useLocale()
	const { tone, illustrations } = GENRE_STYLES[book.genre]
	const { copyCount, lentCount } = book

	return (
		<>
			<Card>
				<Column align="center" style={[styles.coverPanel, { backgroundColor: theme.tones[tone].fill }]}>
					<BookCover book={book} width={140} />
				</Column>
				<Column>
					<AppText role="heading" bold size="title" align="center">
						{book.title}
					</AppText>
					<AppText color="textSecondary" align="center">
						{book.author}
					</AppText>
				</Column>
				<Row wrap gap="sm" justify="center">
					<Pill tone={tone} illustration={illustrations[0]} label={t(`library.genres.${book.genre}`)} />
					<AvailabilityPill book={book} />
					{copyCount > 1 && (
						<Pill
							tone="neutral"
							label={t("library.book.copies", { availableCount: copyCount - lentCount, copyCount })}
						/>
					)}
				</Row>
			</Card>
			{children}
			{book.summary !== "" && (
				<Card>
					<Column gap="xs">
						<AppText role="heading" bold>
							{t("library.book.about")}
						</AppText>
						<AutoDirectionText color="textSecondary" text={book.summary} />
					</Column>
				</Card>
			)}
		</>
	)
}

const styles = StyleSheet.create({
	coverPanel: { padding: theme.spacing.lg, borderRadius: theme.radius.field },
})
