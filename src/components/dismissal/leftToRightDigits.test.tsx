import { screen } from "@testing-library/react-native"
import { renderComponent } from "../../../tests/support/renderComponent"
import { ContactRow } from "../school/ContactRow"
import { HandoverCodeCard } from "./HandoverCodeCard"

describe("digit groups in Arabic", () => {
	it("keeps the code 048 213 left to right", async () => {
		renderComponent(<HandoverCodeCard groupId="sara_1" handoverCode="048213" />, "ar")

		expect(await screen.findByText("\u2066048 213\u2069")).toHaveStyle({ writingDirection: "ltr" })
	})

	it("keeps the phone number +966 50 123 4567 left to right", async () => {
		renderComponent(
			<ContactRow person={{ name: "سارة حداد", email: null, phone: "+966 50 123 4567" }} />,
			"ar",
		)

		expect(await screen.findByText("\u2066+966 50 123 4567\u2069")).toHaveStyle({ writingDirection: "ltr" })
	})
})
