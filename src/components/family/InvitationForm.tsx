import { type Invitation, inviteeSchema } from "@najma/domain"
import type { ReactElement } from "react"
import { Keyboard } from "react-native"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useRequestId } from "../../hooks/useRequestId"
import { useZodForm } from "../../hooks/useZodForm"
import { TextField } from "../form/TextField"
import { Button } from "../ui/Button"
import { ErrorNotice } from "../ui/Notice"

export function InvitationForm({ onCreate }: { onCreate: (invitation: Invitation) => void }): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()
	const form = useZodForm({
		schema: inviteeSchema,
		defaultValues: { email: "" },
		fieldsByErrorCode: { "already-in-family": "email" },
		async onSubmit({ email }) {
			onCreate(await callFunction("inviteGuardian", { email, requestId }))
			Keyboard.dismiss()
		},
	})

	return (
		<>
			<TextField
				control={form.control}
				name="email"
				label={t("family.invitation.email")}
				kind="email"
				autoComplete="off"
				autoFocus
				onSubmitEditing={() => form.submitForm()}
			/>
			<ErrorNotice error={form.submitError} />
			<Button
				label={t("family.invitation.create")}
				requiresNetwork
				isLoading={form.isSubmitting}
				onPress={form.submitForm}
			/>
		</>
	)
}
