import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import dayjs from "dayjs"
import { type ReactElement, useEffect, useEffectEvent, useState } from "react"
import { Platform } from "react-native"
import { Button } from "../components/ui/Button"
import { Column } from "../components/ui/Layout"
import { Sheet } from "../components/ui/Sheet"
import { useLocale } from "../hooks/useLocale"
import type { DatePickerProps } from "../services/services"

type NativeOptions = { mode: DatePickerProps["mode"]; value: Date; minimumDate?: Date; maximumDate?: Date }

// The picker works in the phone's time zone. Converting both ways in that zone keeps the chosen day unchanged.
function getNativeOptions({ mode, value, minimumDate, maximumDate }: DatePickerProps): NativeOptions {
	return {
		mode,
		value: dayjs(mode === "date" ? `${value}T12:00` : `2000-01-01T${value}`).toDate(),
		minimumDate: minimumDate ? dayjs(minimumDate).toDate() : undefined,
		maximumDate: maximumDate ? dayjs(maximumDate).endOf("day").toDate() : undefined,
	}
}

function formatSelection(selection: Date, mode: DatePickerProps["mode"]): string {
	return dayjs(selection).format(mode === "date" ? "YYYY-MM-DD" : "HH:mm")
}

function AndroidDatePicker(props: DatePickerProps): null {
	const openDialog = useEffectEvent(() =>
		DateTimePickerAndroid.open({
			...getNativeOptions(props),
			onValueChange: (_event, selection) => props.onConfirm(formatSelection(selection, props.mode)),
			onDismiss: props.onCancel,
		}),
	)
	useEffect(() => {
		openDialog()
	}, [])
	return null
}

function IosDatePicker(props: DatePickerProps): ReactElement {
	const { t, language } = useLocale()
	const options = getNativeOptions(props)
	const [selection, setSelection] = useState(options.value)

	return (
		<Sheet
			isVisible
			onClose={props.onCancel}
			title={t(props.mode === "date" ? "common.field.chooseDate" : "common.field.chooseTime")}
		>
			<Column align="center">
				<DateTimePicker
					{...options}
					value={selection}
					display="spinner"
					themeVariant="light"
					locale={`${language}@calendar=gregorian;numbers=latn`}
					onValueChange={(_event, date) => setSelection(date)}
				/>
			</Column>
			<Button
				label={t("common.done")}
				onPress={() => props.onConfirm(formatSelection(selection, props.mode))}
			/>
		</Sheet>
	)
}

export const DatePicker = Platform.OS === "android" ? AndroidDatePicker : IosDatePicker
