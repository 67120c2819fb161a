import { type ReactElement, useState } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import type { FieldBinding } from "../form/Field"
import { PhotoSourceSheet } from "../form/PhotoSourceSheet"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import { Illustration } from "../ui/Illustration"
import { Column } from "../ui/Layout"
import { Touchable } from "../ui/Touchable"

const PHOTO_SIZE = 96

/** A round portrait. Its schema is `photoUriSchema`, and `usePhotoUpload` stores its value on submit. */
export function PhotoField<Input extends FieldValues, Output>(
	binding: FieldBinding<Input, Output>,
): ReactElement {
	const { t } = useLocale()
	const { field } = useController(binding)
	const [isSheetOpen, setIsSheetOpen] = useState(false)
	const photoUri: string | null = field.value

	return (
		<>
			<Touchable onPress={() => setIsSheetOpen(true)} style={styles.button}>
				{photoUri ? (
					<Avatar person={{ name: "", photoUrl: photoUri }} size={PHOTO_SIZE} hasRing />
				) : (
					<Column align="center" justify="center" style={styles.placeholder}>
						<Illustration name="camera" size={44} />
					</Column>
				)}
				<AppText bold size="small" color="pink">
					{t(photoUri ? "common.photo.change" : "common.photo.add")}
				</AppText>
			</Touchable>
			<PhotoSourceSheet
				isVisible={isSheetOpen}
				shape="square"
				onPick={({ uri }) => field.onChange(uri)}
				onRemove={photoUri ? () => field.onChange(null) : undefined}
				onClose={() => setIsSheetOpen(false)}
			/>
		</>
	)
}

const styles = StyleSheet.create({
	button: { alignSelf: "center", alignItems: "center", gap: theme.spacing.xs },
	placeholder: {
		width: PHOTO_SIZE,
		height: PHOTO_SIZE,
		borderRadius: theme.radius.pill,
		borderWidth: 2,
		borderStyle: "dashed",
		borderColor: theme.colors.accent,
		backgroundColor: theme.colors.surface,
	},
})
