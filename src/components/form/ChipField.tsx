import type { ReactElement, ReactNode } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { Chip } from "../ui/Chip"
import { Row } from "../ui/Layout"
import { Field, type FieldBinding } from "./Field"

type OptionValue = string | number | null

type Props<Input extends FieldValues, Output> = FieldBinding<Input, Output> & {
	label?: string
	hint?: string
	options: { value: OptionValue; label: string; leading?: ReactNode }[]
}

/** Selects one option, or several when the field's value is an array. */
export function ChipField<Input extends FieldValues, Output>({
	control,
	name,
	label,
	hint,
	options,
}: Props<Input, Output>): ReactElement {
	const { field, fieldState } = useController({ control, name })
	const isMultiple = Array.isArray(field.value)
	const selectedValues: OptionValue[] = isMultiple ? field.value : [field.value]

	function selectValue(value: OptionValue): void {
		if (!isMultiple) field.onChange(value)
		else if (selectedValues.includes(value))
			field.onChange(selectedValues.filter((selected) => selected !== value))
		else field.onChange([...selectedValues, value])
	}

	return (
		<Field label={label} hint={hint} error={fieldState.error?.message}>
			<Row wrap gap="sm">
				{options.map(({ value, ...chipProps }) => (
					<Chip
						key={String(value)}
						{...chipProps}
						role={isMultiple ? "checkbox" : "radio"}
						isSelected={selectedValues.includes(value)}
						onPress={() => selectValue(value)}
					/>
				))}
			</Row>
		</Field>
	)
}
