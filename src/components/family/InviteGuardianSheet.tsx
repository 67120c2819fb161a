import { type Invitation, inviteeSchema } from "@najma/domain"
import type { ReactElement } from "react"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useRequestId } from "../../hooks/useRequestId"
import { useZodForm } from "../../hooks/useZodForm"
import { FormSheet } from "../form/FormSheet"
import { TextField } from "../form/TextField"

type Props = { onCreate: (invitation: Invitation) => void; onClose: () => void }

export function InviteGuardianSheet({ onCreate, onClose }: Props): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()
	const form = useZodForm({
		schema: inviteeSchema,
		defaultValues: { email: "" },
		fieldsByErrorCode: { "already-in-family": "email" },
		onSubmit: async ({ email }) => onCreate(await callFunction("inviteGuardian", { email, requestId })),
	})

	return (
		<FormSheet
			form={form}
			title={t("family.guardians.invite")}
			message={t("family.invitation.formMessage")}
			submitLabel={t("family.invitation.create")}
			onClose={onClose}
		>
			<TextField
				control={form.control}
				name="email"
				label={t("family.invitation.email")}
				kind="email"
				autoComplete="off"
				autoFocus
				onSubmitEditing={() => form.submitForm()}
			/>
		</FormSheet>
	)
}
