import { invitationAcceptanceSchema } from "@najma/domain"
import type { ReactElement } from "react"
import { FormHeading } from "../../components/auth/FormHeading"
import { FormScreen } from "../../components/form/FormScreen"
import { TextField } from "../../components/form/TextField"
import { IllustrationTile } from "../../components/ui/Tile"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm } from "../../hooks/useZodForm"

/** Accepting changes the user's role, which replaces the navigator and so closes this screen. */
export function JoinFamilyScreen(): ReactElement {
	const { t } = useLocale()
	const { email } = useCurrentUser()
	const callFunction = useCallFunction()
	const form = useZodForm({
		schema: invitationAcceptanceSchema,
		defaultValues: { code: "" },
		fieldsByErrorCode: { "invitation-invalid": "code" },
		async onSubmit(acceptance) {
			await callFunction("acceptInvitation", acceptance)
			showSuccessToast(t("family.joinFamily.joined"))
		},
	})

	return (
		<FormScreen form={form} submitLabel={t("family.joinFamily.submit")} confirmsDiscard={false}>
			<IllustrationTile name="handshake" size={72} />
			<FormHeading title={t("family.joinFamily.title")} message={t("family.joinFamily.message", { email })} />
			<TextField
				control={form.control}
				name="code"
				label={t("family.joinFamily.code")}
				kind="code"
				returnKeyType="go"
				onSubmitEditing={() => form.submitForm()}
			/>
		</FormScreen>
	)
}
