import { localDateSchema, localTimeSchema } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { TextBox } from "../../src/components/form/TextBox"
import { Button } from "../../src/components/ui/Button"
import { Sheet } from "../../src/components/ui/Sheet"
import { useLocale } from "../../src/hooks/useLocale"
import type { DatePickerProps } from "../../src/services/services"

/** Replaces the system picker with a text box that takes "YYYY-MM-DD" or "HH:mm". */
export function TypedDatePicker({ mode, value, onConfirm, onCancel }: DatePickerProps): ReactElement {
	const { t } = useLocale()
	const [text, setText] = useState(value)
	const isDate = mode === "date"
	const isValid = (isDate ? localDateSchema : localTimeSchema).safeParse(text).success

	return (
		<Sheet
			isVisible
			onClose={onCancel}
			title={t(isDate ? "common.field.chooseDate" : "common.field.chooseTime")}
			message={isDate ? "YYYY-MM-DD" : "HH:mm"}
		>
			<TextBox
				kind="code"
				accessibilityLabel="Picker value"
				value={text}
				onChangeText={setText}
				onSubmitEditing={() => isValid && onConfirm(text)}
			/>
			<Button label={t("common.done")} disabled={!isValid} onPress={() => onConfirm(text)} />
		</Sheet>
	)
}
