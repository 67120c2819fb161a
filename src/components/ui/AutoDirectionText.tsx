import { getTextDirection } from "@najma/domain"
import type { ComponentProps, ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "./AppText"

type Props = Omit<ComponentProps<typeof AppText>, "align" | "style" | "children"> & { text: string }

/** A user's paragraph in the direction of its own first letter, whatever the app's language. */
export function AutoDirectionText({ text, ...textProps }: Props): ReactElement {
	const { direction: layoutDirection } = useLocale()
	const writingDirection = getTextDirection(text) ?? "ltr"

	return (
		<AppText
			selectable
			{...textProps}
			align={writingDirection === layoutDirection ? "start" : "end"}
			style={{ writingDirection }}
		>
			{text}
		</AppText>
	)
}
