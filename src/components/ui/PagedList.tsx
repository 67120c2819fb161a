import type { StoredDocument } from "@najma/domain"
import { FlashList } from "@shopify/flash-list"
import type { ReactElement, ReactNode } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import type { LiveResult } from "../../hooks/useLiveQuery"
import { AppText } from "./AppText"
import { Column } from "./Layout"
import { QueryView } from "./QueryView"
import { Divider } from "./RowGroup"

type Props<Row> = {
	result: LiveResult<Row[]> & { loadNextPage?: () => void }
	renderRow: (row: Row) => ReactNode
	empty: ReactNode
	/** Scrolls with the rows, and shows in every state. */
	header?: ReactNode
	/** Starts a titled section wherever the title changes. */
	getSectionTitle?: (row: Row) => string
	/** "rows" joins a section's rows into one card; with "cards" each row draws its own. */
	layout?: "rows" | "cards"
	skeleton?: ReactNode
}

/**
 * A virtualised list with loading, error and empty states, for `<Screen isScrollable={false}>`.
 * Row components are recycled, so they keep no state of their own.
 */
export function PagedList<Row extends StoredDocument>({
	result,
	renderRow,
	empty,
	header,
	getSectionTitle,
	layout = "rows",
	skeleton,
}: Props<Row>): ReactElement {
	const rows = result.error ? [] : (result.data ?? [])

	function renderItem({ item: row, index }: { item: Row; index: number }): ReactElement {
		const sectionTitle = getSectionTitle?.(row)
		const [isFirst, isLast] = [rows[index - 1], rows[index + 1]].map(
			(neighbor) => !neighbor || getSectionTitle?.(neighbor) !== sectionTitle,
		)
		return (
			<View style={styles.gutter}>
				{isFirst && sectionTitle !== undefined && (
					<AppText role="heading" bold size="small" color="textSecondary" style={styles.sectionTitle}>
						{sectionTitle}
					</AppText>
				)}
				<View
					style={
						layout === "cards"
							? styles.card
							: [styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]
					}
				>
					{layout === "rows" && !isFirst && <Divider />}
					{renderRow(row)}
				</View>
			</View>
		)
	}

	return (
		<FlashList
			data={rows}
			keyExtractor={(row) => row.id}
			renderItem={renderItem}
			onEndReached={result.loadNextPage}
			// Otherwise a new first row would be inserted above the visible area.
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			showsVerticalScrollIndicator={false}
			contentContainerStyle={rows.length === 0 ? styles.fillHeight : undefined}
			ListHeaderComponent={
				header ? (
					<Column gap="md" style={[styles.gutter, styles.header]}>
						{header}
					</Column>
				) : null
			}
			ListEmptyComponent={
				<View style={[styles.gutter, styles.fillHeight]}>
					<QueryView result={result} skeleton={skeleton}>
						{() => empty}
					</QueryView>
				</View>
			}
			ListFooterComponent={
				<View style={styles.footer}>
					{rows.length > 0 && result.isLoading && <ActivityIndicator color={theme.colors.primary} />}
				</View>
			}
		/>
	)
}

const styles = StyleSheet.create({
	gutter: { paddingHorizontal: theme.spacing.lg },
	fillHeight: { flexGrow: 1 },
	header: { paddingTop: theme.spacing.xs, paddingBottom: theme.spacing.md },
	sectionTitle: { marginBottom: theme.spacing.sm },
	card: { marginBottom: theme.spacing.md },
	row: { paddingHorizontal: theme.spacing.lg, backgroundColor: theme.colors.surface },
	firstRow: {
		paddingTop: theme.spacing.xs,
		borderTopStartRadius: theme.radius.card,
		borderTopEndRadius: theme.radius.card,
	},
	lastRow: {
		paddingBottom: theme.spacing.xs,
		marginBottom: theme.spacing.md,
		borderBottomStartRadius: theme.radius.card,
		borderBottomEndRadius: theme.radius.card,
	},
	footer: { paddingBottom: theme.spacing.lg },
})
