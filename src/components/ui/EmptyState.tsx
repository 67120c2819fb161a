import type { IllustrationName } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { AppText } from "./AppText"
import { Button } from "./Button"
import { Card } from "./Card"
import type { IconName } from "./Icon"
import { Illustration } from "./Illustration"
import { Column } from "./Layout"
import { OrbitIllustration } from "./OrbitIllustration"
import { IllustrationTile } from "./Tile"

type Props = {
	illustration: IllustrationName
	title: string
	message: string
	satellites?: IllustrationName[]
	action?: { label: string; icon?: IconName; onPress: () => unknown }
	/** Draws a small card, for one section of a screen. */
	isCompact?: boolean
	/** A secondary action. */
	children?: ReactNode
}

export function EmptyState({
	illustration,
	title,
	message,
	satellites = [],
	action,
	isCompact = false,
	children,
}: Props): ReactElement {
	const Container = isCompact ? Card : Column
	return (
		<Container style={isCompact ? styles.compact : styles.full}>
			{isCompact ? (
				<IllustrationTile name={illustration} size={56} />
			) : (
				<OrbitIllustration size={232} satellites={satellites}>
					<Illustration name={illustration} size={76} />
				</OrbitIllustration>
			)}
			<Column gap="xs">
				<AppText role="heading" bold size={isCompact ? "body" : "title"} align="center">
					{title}
				</AppText>
				<AppText size={isCompact ? "small" : "body"} color="textSecondary" align="center">
					{message}
				</AppText>
			</Column>
			{(action || children) && (
				<Column gap="xs" style={!isCompact && styles.actions}>
					{action && (
						<Button
							{...action}
							variant={isCompact ? "secondary" : "primary"}
							size={isCompact ? "small" : "regular"}
						/>
					)}
					{children}
				</Column>
			)}
		</Container>
	)
}

const styles = StyleSheet.create({
	full: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: theme.spacing.lg,
		padding: theme.spacing.lg,
	},
	compact: { alignItems: "center" },
	actions: { width: "100%", maxWidth: 280, marginTop: theme.spacing.sm },
})
