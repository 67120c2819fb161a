import { formatWeekday } from "@najma/domain"
import type { ReactElement } from "react"
import type { FieldValues } from "react-hook-form"
import { useLanguage } from "../../hooks/useLocale"
import { ChipField } from "./ChipField"
import type { FieldBinding } from "./Field"

type Props<Input extends FieldValues, Output> = FieldBinding<Input, Output> & {
	label: string
	/** The options, where 0 is Sunday. */
	weekdays?: number[]
}

const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6]

export function WeekdayField<Input extends FieldValues, Output>({
	weekdays = ALL_WEEKDAYS,
	...fieldProps
}: Props<Input, Output>): ReactElement {
	const language = useLanguage()

	return (
		<ChipField
			{...fieldProps}
			options={weekdays.map((value) => ({ value, label: formatWeekday(value, language, "shortWeekday") }))}
		/>
	)
}
