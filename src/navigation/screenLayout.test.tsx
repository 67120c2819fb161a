import { NavigationContainer, NavigationIndependentTree } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { fireEvent, screen } from "@testing-library/react-native"
import { Text } from "react-native"
import { renderComponent } from "../../tests/support/renderComponent"
import { renderScreenLayout } from "./screenLayout"

const Stack = createNativeStackNavigator()

function renderFailingScreen() {
	jest.spyOn(console, "error").mockImplementation(() => {})
	const getTitle = jest.fn<string, []>(() => {
		throw new Error("simulated render error")
	})
	function TaskScreen() {
		return <Text>{getTitle()}</Text>
	}
	renderComponent(
		<NavigationIndependentTree>
			<NavigationContainer initialState={{ index: 1, routes: [{ name: "Home" }, { name: "Task" }] }}>
				<Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
					<Stack.Screen name="Home">{() => <Text>Home</Text>}</Stack.Screen>
					<Stack.Screen name="Task" component={TaskScreen} />
				</Stack.Navigator>
			</NavigationContainer>
		</NavigationIndependentTree>,
	)
	return { getTitle }
}

describe("a screen that throws while rendering", () => {
	it("renders again on Retry", () => {
		const { getTitle } = renderFailingScreen()
		getTitle.mockReturnValue("Tidy your room")

		fireEvent.press(screen.getByRole("button", { name: "Retry" }))

		expect(screen.getByText("Tidy your room")).toBeOnTheScreen()
	})

	it("keeps a working back button", () => {
		renderFailingScreen()

		fireEvent.press(screen.getByRole("button", { name: "Back" }))

		expect(screen.getByText("Home")).toBeOnTheScreen()
	})
})
