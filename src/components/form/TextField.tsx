import type { ReactElement } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { Field, type FieldBinding } from "./Field"
import { TextBox, type TextBoxProps } from "./TextBox"

type Props<Input extends FieldValues, Output> = FieldBinding<Input, Output> &
	TextBoxProps & { label: string; hint?: string }

export function TextField<Input extends FieldValues, Output>({
	control,
	name,
	label,
	hint,
	...textBoxProps
}: Props<Input, Output>): ReactElement {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState: { error },
	} = useController({ control, name })
	return (
		<Field label={label} hint={hint} error={error?.message}>
			<TextBox
				{...textBoxProps}
				ref={ref}
				accessibilityLabel={label}
				hasError={error !== undefined}
				value={value}
				onChangeText={onChange}
				onBlur={onBlur}
			/>
		</Field>
	)
}
