import { ChangePasswordScreen } from "../../screens/auth/ChangePasswordScreen"
import { ChildSignInScreen } from "../../screens/auth/ChildSignInScreen"
import { DeleteAccountScreen } from "../../screens/auth/DeleteAccountScreen"
import { EditProfileScreen } from "../../screens/auth/EditProfileScreen"
import { FinishSignUpScreen } from "../../screens/auth/FinishSignUpScreen"
import { LicencesScreen } from "../../screens/auth/LicencesScreen"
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
	EditProfile: { component: EditProfileScreen, access: ADULTS, path: "settings/profile" },
	Licences: { component: LicencesScreen, access: ADULTS, path: "settings/licences" },
	DeleteAccount: {
		component: DeleteAccountScreen,
		access: [...ADULTS, "pendingStaff"],
		path: "settings/delete-account",
	},
} satisfies ScreenDefinitions
