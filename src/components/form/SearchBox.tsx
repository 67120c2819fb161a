import type { ReactElement } from "react"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { Icon } from "../ui/Icon"
import { Touchable } from "../ui/Touchable"
import { TextBox, type TextBoxProps } from "./TextBox"

type Props = TextBoxProps & { placeholder: string; value: string; onChangeText: (text: string) => void }

export function SearchBox(props: Props): ReactElement {
	const { t } = useLocale()
	return (
		<TextBox
			role="searchbox"
			accessibilityLabel={props.placeholder}
			returnKeyType="search"
			autoCorrect={false}
			leading={<Icon name="search" size={20} color="textSecondary" />}
			trailing={
				props.value !== "" && (
					<Touchable
						aria-label={t("common.field.clearSearch")}
						hitSlop={theme.spacing.md}
						onPress={() => props.onChangeText("")}
					>
						<Icon name="close-circle" size={20} color="textSecondary" />
					</Touchable>
				)
			}
			{...props}
		/>
	)
}
