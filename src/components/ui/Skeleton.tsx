import type { ReactElement, ReactNode } from "react"
import { type DimensionValue, StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { Column, Row } from "./Layout"
import { RowGroup } from "./RowGroup"

/** Announces its placeholder shapes as one loading element. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
	const { t } = useLocale()
	return (
		<Column accessible aria-busy aria-label={t("common.loading")} gap="md">
			{children}
		</Column>
	)
}

export function SkeletonBlock({
	height,
	width = "100%",
	radius = "card",
}: {
	height: number
	width?: DimensionValue
	radius?: keyof typeof theme.radius
}): ReactElement {
	return <View style={[styles.block, { height, width, borderRadius: theme.radius[radius] }]} />
}

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }): ReactElement {
	return (
		<RowGroup>
			{Array.from({ length: rowCount }, (_, index) => (
				<Row key={index} style={styles.row}>
					<SkeletonBlock height={48} width={48} radius="tile" />
					<Column fill gap="sm">
						<SkeletonBlock height={14} width={index % 2 === 0 ? "70%" : "55%"} />
						<SkeletonBlock height={10} width="40%" />
					</Column>
				</Row>
			))}
		</RowGroup>
	)
}

const styles = StyleSheet.create({
	block: { backgroundColor: theme.colors.divider },
	row: { paddingVertical: theme.spacing.md },
})
