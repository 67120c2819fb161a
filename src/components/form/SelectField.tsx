import { type ReactElement, useState } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { CheckRow } from "../ui/CheckRow"
import { RowGroup } from "../ui/RowGroup"
import { Sheet } from "../ui/Sheet"
import { Field, type FieldBinding } from "./Field"
import { SelectBox } from "./SelectBox"

type Props<Input extends FieldValues, Output, Value> = FieldBinding<Input, Output> & {
	label: string
	hint?: string
	options: { value: Value; label: string }[]
	onSelect?: (value: Value) => void
}

/** Selects one of many options in a sheet. */
export function SelectField<Input extends FieldValues, Output, Value extends string>({
	control,
	name,
	label,
	hint,
	options,
	onSelect,
}: Props<Input, Output, Value>): ReactElement {
	const { field, fieldState } = useController({ control, name })
	const [isOpen, setIsOpen] = useState(false)

	function selectValue(value: Value): void {
		setIsOpen(false)
		field.onChange(value)
		onSelect?.(value)
	}

	return (
		<Field label={label} hint={hint} error={fieldState.error?.message}>
			<SelectBox
				label={label}
				placeholder={label}
				valueText={options.find(({ value }) => value === field.value)?.label ?? null}
				hasError={fieldState.invalid}
				onPress={() => setIsOpen(true)}
			/>
			<Sheet isVisible={isOpen} title={label} onClose={() => setIsOpen(false)}>
				<RowGroup variant="muted">
					{options.map((option) => (
						<CheckRow
							key={option.value}
							role="radio"
							label={option.label}
							isChecked={option.value === field.value}
							onChange={() => selectValue(option.value)}
						/>
					))}
				</RowGroup>
			</Sheet>
		</Field>
	)
}
