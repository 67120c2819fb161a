import { signInSchema } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { FormHeading } from "../../components/auth/FormHeading"
import { LanguageButton } from "../../components/auth/LanguageButton"
import { FormScreen } from "../../components/form/FormScreen"
import { TextField } from "../../components/form/TextField"
import { Button } from "../../components/ui/Button"
import { Logo } from "../../components/ui/Logo"
import { useLocale } from "../../hooks/useLocale"
import { useServices } from "../../hooks/useServices"
import { useZodForm } from "../../hooks/useZodForm"
import { signInWithPassword } from "../../services/auth"

export function SignInScreen(): ReactElement {
	const { t } = useLocale()
	const { auth } = useServices()
	const navigation = useNavigation()
	const form = useZodForm({
		schema: signInSchema,
		defaultValues: { email: "", password: "" },
		onSubmit: ({ email, password }) => signInWithPassword(auth, email, password),
	})

	return (
		<FormScreen
			form={form}
			submitLabel={t("auth.signIn.submit")}
			confirmsDiscard={false}
			headerActions={<LanguageButton />}
		>
			<Logo size={72} />
			<FormHeading title={t("auth.signIn.title")} message={t("auth.signIn.message")} />
			<TextField
				control={form.control}
				name="email"
				label={t("auth.fields.email")}
				kind="email"
				returnKeyType="next"
				submitBehavior="submit"
				onSubmitEditing={() => form.setFocus("password")}
			/>
			<TextField
				control={form.control}
				name="password"
				label={t("auth.fields.password")}
				kind="password"
				returnKeyType="go"
				onSubmitEditing={() => form.submitForm()}
			/>
			<Button
				label={t("auth.signIn.forgotPassword")}
				variant="link"
				size="small"
				onPress={() => navigation.navigate("ResetPassword", { email: form.getValues("email") })}
			/>
		</FormScreen>
	)
}
