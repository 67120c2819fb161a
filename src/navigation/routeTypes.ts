import type { NavigatorScreenParams } from "@react-navigation/native"
import type { screenDefinitions } from "./screens"

type Definitions = typeof screenDefinitions

type ScreenParams<Component> = Component extends () => unknown
	? undefined
	: Component extends (props: { route: { params: infer Params } }) => unknown
		? Params
		: never

type ScreenParamList = { [Name in keyof Definitions]: ScreenParams<Definitions[Name]["component"]> }

// Types `useNavigation()` in every screen from the screen definitions.
declare global {
	namespace ReactNavigation {
		interface RootParamList extends ScreenParamList {
			Tabs: NavigatorScreenParams<ScreenParamList> | undefined
		}
	}
}
