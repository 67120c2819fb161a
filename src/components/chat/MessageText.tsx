import { getTextDirection } from "@najma/domain"
import type { ReactElement } from "react"
import type { ColorName } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"

/** A message in the direction of its own first letter, whatever the app's language. */
export function MessageText({ text, color }: { text: string; color?: ColorName }): ReactElement {
	const { direction: layoutDirection } = useLocale()
	const writingDirection = getTextDirection(text) ?? "ltr"
	return (
		<AppText
			selectable
			color={color}
			align={writingDirection === layoutDirection ? "start" : "end"}
			style={{ writingDirection }}
		>
			{text}
		</AppText>
	)
}
