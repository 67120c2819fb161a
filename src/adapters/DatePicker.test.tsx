import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { act, fireEvent, screen } from "@testing-library/react-native"
import { Platform } from "react-native"
import { renderComponent } from "../../tests/support/renderComponent"
import { DatePicker } from "./DatePicker"

jest.mock("@react-native-community/datetimepicker", () => ({
	__esModule: true,
	default: jest.fn(() => null),
	DateTimePickerAndroid: { open: jest.fn() },
}))

function confirmInSystemPicker(selection: Date) {
	const systemPicker = (Platform.OS === "android" ? DateTimePickerAndroid.open : DateTimePicker) as jest.Mock
	act(() => systemPicker.mock.lastCall[0].onValueChange({}, selection))
	if (Platform.OS === "ios") fireEvent.press(screen.getByRole("button", { name: "Done" }))
}

it.each([
	["date", "2027-03-01", "2027-03-10"],
	["time", "12:00", "00:30"],
] as const)("returns the %s that the phone showed at 00:30", (mode, value, expected) => {
	const onConfirm = jest.fn()
	renderComponent(<DatePicker mode={mode} value={value} onConfirm={onConfirm} onCancel={jest.fn()} />)

	confirmInSystemPicker(new Date(2027, 2, 10, 0, 30))

	expect(onConfirm).toHaveBeenCalledWith(expected)
})
