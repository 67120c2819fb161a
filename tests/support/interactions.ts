import { fireEvent, screen } from "@testing-library/react-native"

/** Presses the last enabled match, which is the topmost when a sheet covers the screen. */
export async function pressRole(
	role: "button" | "tab" | "radio" | "checkbox" | "link",
	name: string | RegExp,
) {
	const matches = await screen.findAllByRole(role, { name, disabled: false })
	fireEvent.press(matches.at(-1)!)
}

export function pressButton(name: string | RegExp) {
	return pressRole("button", name)
}

export async function fillField(label: string | RegExp, text: string) {
	fireEvent.changeText(await screen.findByLabelText(label), text)
}

/** Chooses "YYYY-MM-DD" or "HH:mm" in a DateField. */
export async function pickDate(label: string, value: string) {
	await pressButton(label)
	await fillField("Picker value", value)
	fireEvent(await screen.findByDisplayValue(value), "submitEditing")
}

export function findHeading(name: string) {
	return screen.findByRole("heading", { name })
}
