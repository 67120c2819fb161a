import { type LocalizedText, operations } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { Keyboard } from "react-native"
import { FormHeading } from "../../components/auth/FormHeading"
import { FormScreen } from "../../components/form/FormScreen"
import { TextField } from "../../components/form/TextField"
import { ConfirmSheet } from "../../components/ui/ConfirmSheet"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm } from "../../hooks/useZodForm"

/** A sent request changes the account's claims, which restarts the navigator on the waiting screen. */
export function JoinSchoolScreen(): ReactElement {
	const { t, language } = useLocale()
	const callFunction = useCallFunction()
	const [schoolName, setSchoolName] = useState<LocalizedText | null>(null)
	const form = useZodForm({
		schema: operations.findSchool.input,
		defaultValues: { joinCode: "" },
		fieldsByErrorCode: { "join-code-invalid": "joinCode" },
		async onSubmit(values) {
			const { name } = await callFunction("findSchool", values)
			Keyboard.dismiss()
			setSchoolName(name)
		},
	})

	return (
		<FormScreen form={form} submitLabel={t("school.join.find")} confirmsDiscard={false}>
			<FormHeading title={t("school.join.heading")} message={t("school.join.message")} />
			<TextField
				control={form.control}
				name="joinCode"
				kind="code"
				label={t("school.join.code")}
				hint={t("school.join.codeHint")}
				autoFocus
				returnKeyType="search"
				onSubmitEditing={form.submitForm}
			/>
			{schoolName && (
				<ConfirmSheet
					isVisible
					illustration="school"
					title={schoolName[language]}
					message={t("school.join.confirmMessage")}
					confirmLabel={t("school.join.confirm")}
					onConfirm={() => callFunction("requestStaffAccess", form.getValues())}
					onClose={() => setSchoolName(null)}
				/>
			)}
		</FormScreen>
	)
}
