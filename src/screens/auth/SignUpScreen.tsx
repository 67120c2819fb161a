import { type SignUpRole, signUpSchema } from "@najma/domain"
import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { FormProvider } from "react-hook-form"
import { ContactFields } from "../../components/auth/ContactFields"
import { FormHeading } from "../../components/auth/FormHeading"
import { LanguageButton } from "../../components/auth/LanguageButton"
import { TermsAcceptanceField } from "../../components/auth/TermsAcceptanceField"
import { FormScreen } from "../../components/form/FormScreen"
import { TextField } from "../../components/form/TextField"
import { useSignUp } from "../../hooks/auth/useSignUp"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm } from "../../hooks/useZodForm"

export function SignUpScreen({ route }: StaticScreenProps<{ role: SignUpRole }>): ReactElement {
	const { role } = route.params
	const { t } = useLocale()
	const signUp = useSignUp()
	const form = useZodForm({
		schema: signUpSchema,
		defaultValues: { role, name: "", email: "", phone: "", password: "", hasAcceptedTerms: false },
		fieldsByErrorCode: { "email-in-use": "email", "weak-password": "password" },
		onSubmit: signUp,
	})
	const { control } = form

	return (
		<FormScreen form={form} submitLabel={t("auth.signUp.submit")} headerActions={<LanguageButton />}>
			<FormHeading title={t(`auth.signUp.${role}.title`)} message={t(`auth.signUp.${role}.message`)} />
			<FormProvider {...form}>
				<ContactFields hasEmail />
			</FormProvider>
			<TextField
				control={control}
				name="password"
				label={t("auth.fields.password")}
				hint={t("auth.fields.passwordHint")}
				kind="password"
				autoComplete="new-password"
			/>
			<TermsAcceptanceField control={control} name="hasAcceptedTerms" />
		</FormScreen>
	)
}
