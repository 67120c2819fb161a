import type { IllustrationName } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { Pressable, ScrollView, StyleSheet, View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { theme } from "../../helpers/theme"
import { AppText } from "./AppText"
import { FullScreenModal } from "./FullScreenModal"
import { Column } from "./Layout"
import { IllustrationTile } from "./Tile"

export type SheetProps = {
	isVisible: boolean
	onClose: () => void
	title: string
	message?: string
	illustration?: IllustrationName
	/** Mounted only while the sheet shows, so a form inside starts fresh each time. */
	children?: ReactNode
}

/** A bottom sheet. It covers the whole navigator, so close it before navigating. */
export function Sheet({
	isVisible,
	onClose,
	title,
	message,
	illustration,
	children,
}: SheetProps): ReactElement {
	const insets = useSafeAreaInsets()

	return (
		<FullScreenModal isVisible={isVisible} onClose={onClose} backdropColor="backdrop" ignoresSafeArea>
			<KeyboardAvoidingView behavior="padding" style={styles.container}>
				<Pressable
					aria-hidden
					onPress={onClose}
					style={[styles.dismissArea, { minHeight: insets.top + theme.spacing.lg }]}
				/>
				<View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
					<View style={styles.handle} />
					<ScrollView
						keyboardShouldPersistTaps="handled"
						alwaysBounceVertical={false}
						contentContainerStyle={styles.content}
					>
						<Column align="center" gap="sm">
							{illustration && <IllustrationTile name={illustration} size={80} />}
							<AppText role="heading" bold size="title" align="center">
								{title}
							</AppText>
							{message !== undefined && (
								<AppText size="small" color="textSecondary" align="center">
									{message}
								</AppText>
							)}
						</Column>
						{children}
					</ScrollView>
				</View>
			</KeyboardAvoidingView>
		</FullScreenModal>
	)
}

const styles = StyleSheet.create({
	container: { flex: 1 },
	dismissArea: { flexGrow: 1 },
	sheet: {
		flexShrink: 1,
		borderTopStartRadius: theme.radius.sheet,
		borderTopEndRadius: theme.radius.sheet,
		backgroundColor: theme.colors.surface,
	},
	handle: {
		alignSelf: "center",
		width: 40,
		height: 5,
		marginTop: theme.spacing.md,
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.outline,
	},
	content: { gap: theme.spacing.md, padding: theme.spacing.lg },
})
