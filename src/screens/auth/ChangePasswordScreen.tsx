import { passwordChangeSchema } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { FormHeading } from "../../components/auth/FormHeading"
import { FormScreen } from "../../components/form/FormScreen"
import { TextField } from "../../components/form/TextField"
import { IllustrationTile } from "../../components/ui/Tile"
import { showSuccessToast } from "../../helpers/toasts"
import { useLocale } from "../../hooks/useLocale"
import { useServices } from "../../hooks/useServices"
import { useZodForm } from "../../hooks/useZodForm"
import { changePassword } from "../../services/auth"

export function ChangePasswordScreen(): ReactElement {
	const { t } = useLocale()
	const { auth } = useServices()
	const navigation = useNavigation()
	const form = useZodForm({
		schema: passwordChangeSchema,
		defaultValues: { password: "", newPassword: "" },
		fieldsByErrorCode: { "wrong-password": "password", "weak-password": "newPassword" },
		async onSubmit({ password, newPassword }) {
			await changePassword(auth, password, newPassword)
			showSuccessToast(t("auth.changePassword.saved"))
			navigation.goBack()
		},
	})

	return (
		<FormScreen form={form} submitLabel={t("common.save")}>
			<IllustrationTile name="key" size={72} />
			<FormHeading title={t("auth.changePassword.title")} message={t("auth.changePassword.message")} />
			<TextField
				control={form.control}
				name="password"
				label={t("auth.fields.currentPassword")}
				kind="password"
			/>
			<TextField
				control={form.control}
				name="newPassword"
				label={t("auth.fields.newPassword")}
				hint={t("auth.fields.passwordHint")}
				kind="password"
				autoComplete="new-password"
			/>
		</FormScreen>
	)
}
