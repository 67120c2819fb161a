import { WelcomeScreen } from "../../screens/auth/WelcomeScreen"
import type { ScreenDefinitions } from "../screenDefinition"

export const authScreens = {
	Welcome: { component: WelcomeScreen, access: ["signedOut"] },
} satisfies ScreenDefinitions
