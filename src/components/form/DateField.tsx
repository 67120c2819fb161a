import { formatDate, formatTime } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { useServices } from "../../hooks/useServices"
import { Field, type FieldBinding } from "./Field"
import { SelectBox } from "./SelectBox"

type Props<Input extends FieldValues, Output> = FieldBinding<Input, Output> & {
	label: string
	mode?: "date" | "time"
	minimumDate?: string
	maximumDate?: string
	onSelect?: (value: string, previousValue: string) => void
}

/** Holds "YYYY-MM-DD", or "HH:mm" for mode "time"; "" until the user chooses. */
export function DateField<Input extends FieldValues, Output>({
	control,
	name,
	label,
	mode = "date",
	minimumDate,
	maximumDate,
	onSelect,
}: Props<Input, Output>): ReactElement {
	const { t, language } = useLocale()
	const { DatePicker } = useServices()
	const { today } = useDateFormat()
	const { field, fieldState } = useController({ control, name })
	const [isPickerOpen, setIsPickerOpen] = useState(false)
	const isDate = mode === "date"
	const formatValue = isDate ? formatDate : formatTime

	function confirmValue(value: string): void {
		setIsPickerOpen(false)
		field.onChange(value)
		onSelect?.(value, field.value)
	}

	return (
		<Field label={label} error={fieldState.error?.message}>
			<SelectBox
				label={label}
				valueText={field.value ? formatValue(field.value, language) : null}
				placeholder={t(isDate ? "common.field.chooseDate" : "common.field.chooseTime")}
				icon={isDate ? "calendar-outline" : "time-outline"}
				hasError={fieldState.invalid}
				onPress={() => setIsPickerOpen(true)}
			/>
			{isPickerOpen && (
				<DatePicker
					mode={mode}
					value={field.value || (isDate ? (maximumDate ?? minimumDate ?? today) : "12:00")}
					minimumDate={minimumDate}
					maximumDate={maximumDate}
					onConfirm={confirmValue}
					onCancel={() => setIsPickerOpen(false)}
				/>
			)}
		</Field>
	)
}
