import { type ReactElement, useState } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import type { LocalFile } from "../../services/mediaStore"
import { PhotoSourceSheet } from "../form/PhotoSourceSheet"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { IllustrationTile } from "../ui/Tile"
import { Touchable } from "../ui/Touchable"

type Props = { hasPhoto: boolean; onPick: (photo: LocalFile) => void; onRemove?: () => void }

export function ProofPicker({ hasPhoto, onPick, onRemove }: Props): ReactElement {
	const { t } = useLocale()
	const [isSheetOpen, setIsSheetOpen] = useState(false)
	return (
		<>
			{hasPhoto ? (
				<Button
					label={t("common.photo.change")}
					icon="camera"
					variant="secondary"
					onPress={() => setIsSheetOpen(true)}
				/>
			) : (
				<Touchable
					aria-label={t("common.photo.add")}
					onPress={() => setIsSheetOpen(true)}
					style={styles.emptyFrame}
				>
					<IllustrationTile name="camera" size={64} tone="pink" />
					<AppText bold color="pink" align="center">
						{t("common.photo.add")}
					</AppText>
					<AppText size="small" color="textSecondary" align="center">
						{t("tasks.child.photoHint")}
					</AppText>
				</Touchable>
			)}
			<PhotoSourceSheet
				isVisible={isSheetOpen}
				shape="original"
				onPick={onPick}
				onRemove={onRemove}
				onClose={() => setIsSheetOpen(false)}
			/>
		</>
	)
}

const styles = StyleSheet.create({
	emptyFrame: {
		alignItems: "center",
		gap: theme.spacing.xs,
		padding: theme.spacing.xl,
		borderWidth: 2,
		borderStyle: "dashed",
		borderColor: theme.colors.outline,
		borderRadius: theme.radius.card,
	},
})
