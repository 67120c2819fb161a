import type { IllustrationName } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { ScrollRow } from "../ui/Chip"
import { IllustrationTile } from "../ui/Tile"
import { Touchable } from "../ui/Touchable"
import { Field, type FieldBinding } from "./Field"

type Props<Input extends FieldValues, Output> = FieldBinding<Input, Output> & {
	options: readonly IllustrationName[]
}

export function IllustrationField<Input extends FieldValues, Output>({
	control,
	name,
	options,
}: Props<Input, Output>): ReactElement {
	const { t } = useLocale()
	const { field } = useController({ control, name })
	// The initial choice comes first, so that it is in view.
	const [initialOption] = useState<IllustrationName>(field.value)

	return (
		<Field label={t("common.field.picture")}>
			<ScrollRow>
				{[...new Set([initialOption, ...options])].map((option, index) => (
					<Touchable
						key={option}
						role="radio"
						aria-label={t("common.field.pictureOption", { position: index + 1 })}
						aria-checked={option === field.value}
						onPress={() => field.onChange(option)}
						style={[styles.option, option === field.value && styles.selected]}
					>
						<IllustrationTile name={option} />
					</Touchable>
				))}
			</ScrollRow>
		</Field>
	)
}

const styles = StyleSheet.create({
	option: {
		padding: 2,
		borderRadius: 20,
		borderWidth: 2,
		borderColor: theme.colors.surface,
		backgroundColor: theme.colors.surface,
	},
	selected: { borderColor: theme.colors.accent },
})
