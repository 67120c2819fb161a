import { ChangePasswordScreen } from "../../screens/auth/ChangePasswordScreen"
import { ChildSignInScreen } from "../../screens/auth/ChildSignInScreen"
import { FinishSignUpScreen } from "../../screens/auth/FinishSignUpScreen"
import { ResetPasswordScreen } from "../../screens/auth/ResetPasswordScreen"
import { SignInScreen } from "../../screens/auth/SignInScreen"
import { SignUpScreen } from "../../screens/auth/SignUpScreen"
import { WelcomeScreen } from "../../screens/auth/WelcomeScreen"
import type { ScreenDefinitions } from "../screenDefinition"

const ADULTS = ["parent", "guardian", "staff"] as const

export const authScreens = {
	Welcome: { component: WelcomeScreen, access: ["signedOut"] },
	SignUp: { component: SignUpScreen, access: ["signedOut"] },
	SignIn: { component: SignInScreen, access: ["signedOut"], path: "sign-in" },
	ResetPassword: { component: ResetPasswordScreen, access: ["signedOut"] },
	ChildSignIn: { component: ChildSignInScreen, access: ["signedOut"], path: "child-sign-in" },
	FinishSignUp: { component: FinishSignUpScreen, access: ["noProfile"] },
	ChangePassword: { component: ChangePasswordScreen, access: ADULTS, path: "settings/password" },
} satisfies ScreenDefinitions
