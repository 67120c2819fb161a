import type { ReactElement, ReactNode } from "react"
import type { Control, FieldPath, FieldValues } from "react-hook-form"
import { translateValidationMessage } from "../../helpers/errorMessages"
import { useLanguage } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Icon } from "../ui/Icon"
import { Column, Row } from "../ui/Layout"

/** The props that bind a field to a form from `useZodForm`. */
export type FieldBinding<Input extends FieldValues, Output> = {
	control: Control<Input, unknown, Output>
	name: FieldPath<Input>
}

type Props = {
	label?: string
	hint?: string
	/** A validation message, which is translated here. */
	error?: string
	children: ReactNode
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }: Props): ReactElement {
	const language = useLanguage()
	return (
		<Column gap="xs">
			{label !== undefined && (
				<AppText bold size="small">
					{label}
				</AppText>
			)}
			{children}
			{error !== undefined && (
				<Row accessible role="alert" aria-live="polite" gap="xs">
					<Icon name="alert-circle" size={16} color="red" />
					<AppText size="small" color="red">
						{translateValidationMessage(error, language)}
					</AppText>
				</Row>
			)}
			{error === undefined && hint !== undefined && (
				<AppText size="caption" color="textSecondary">
					{hint}
				</AppText>
			)}
		</Column>
	)
}
