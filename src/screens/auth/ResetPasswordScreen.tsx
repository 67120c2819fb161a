import { passwordResetSchema } from "@najma/domain"
import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { FormHeading } from "../../components/auth/FormHeading"
import { FormScreen } from "../../components/form/FormScreen"
import { TextField } from "../../components/form/TextField"
import { EmptyState } from "../../components/ui/EmptyState"
import { Screen } from "../../components/ui/Screen"
import { IllustrationTile } from "../../components/ui/Tile"
import { useLocale } from "../../hooks/useLocale"
import { useServices } from "../../hooks/useServices"
import { useZodForm } from "../../hooks/useZodForm"
import { sendPasswordResetLink } from "../../services/auth"

export function ResetPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
	const { t, language } = useLocale()
	const { auth } = useServices()
	const navigation = useNavigation()
	const [recipientEmail, setRecipientEmail] = useState<string | null>(null)
	const form = useZodForm({
		schema: passwordResetSchema,
		defaultValues: { email: route.params.email },
		async onSubmit({ email }) {
			await sendPasswordResetLink(auth, email, language)
			setRecipientEmail(email)
		},
	})

	if (recipientEmail !== null) {
		return (
			<Screen>
				<EmptyState
					illustration="envelope"
					satellites={["key", "sparkles"]}
					title={t("auth.resetPassword.sentTitle")}
					message={t("auth.resetPassword.sentMessage", { email: recipientEmail })}
					action={{ label: t("auth.resetPassword.backToSignIn"), onPress: () => navigation.goBack() }}
				/>
			</Screen>
		)
	}
	return (
		<FormScreen form={form} submitLabel={t("auth.resetPassword.submit")} confirmsDiscard={false}>
			<IllustrationTile name="key" size={72} />
			<FormHeading title={t("auth.resetPassword.title")} message={t("auth.resetPassword.message")} />
			<TextField
				control={form.control}
				name="email"
				label={t("auth.fields.email")}
				kind="email"
				returnKeyType="send"
				onSubmitEditing={() => form.submitForm()}
			/>
		</FormScreen>
	)
}
