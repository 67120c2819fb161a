import { hasAccess, reauthenticationSchema } from "@najma/domain"
import type { ReactElement } from "react"
import { FormHeading } from "../../components/auth/FormHeading"
import { RemainingBalanceNotice } from "../../components/auth/RemainingBalanceNotice"
import { TextField } from "../../components/form/TextField"
import { AppText } from "../../components/ui/AppText"
import { Button } from "../../components/ui/Button"
import { Card } from "../../components/ui/Card"
import { Column, Row } from "../../components/ui/Layout"
import { ErrorNotice } from "../../components/ui/Notice"
import { Screen } from "../../components/ui/Screen"
import { IllustrationTile } from "../../components/ui/Tile"
import { showSuccessToast } from "../../helpers/toasts"
import { useDeleteAccount } from "../../hooks/auth/useDeleteAccount"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm } from "../../hooks/useZodForm"

const CONSEQUENCES = [
	{ name: "profile", illustration: "identificationCard", access: ["signedIn"] },
	{ name: "family", illustration: "houseWithGarden", access: ["parent"] },
	{ name: "guardian", illustration: "houseWithGarden", access: ["guardian"] },
	{ name: "staff", illustration: "school", access: ["staff"] },
	{ name: "money", illustration: "purse", access: ["parent"] },
	{ name: "billing", illustration: "creditCard", access: ["parent", "guardian"] },
] as const

export function DeleteAccountScreen(): ReactElement {
	const { t } = useLocale()
	const user = useCurrentUser()
	const deleteAccount = useDeleteAccount()
	const form = useZodForm({
		schema: reauthenticationSchema,
		defaultValues: { password: "" },
		fieldsByErrorCode: { "wrong-password": "password" },
		async onSubmit({ password }) {
			await deleteAccount(password)
			showSuccessToast(t("auth.deleteAccount.deleted"))
		},
	})

	const footer = (
		<>
			<ErrorNotice error={form.submitError} />
			<Button
				label={t("auth.deleteAccount.submit")}
				variant="danger"
				requiresNetwork
				onPress={form.submitForm}
			/>
		</>
	)
	return (
		<Screen title={t("auth.deleteAccount.title")} footer={footer}>
			<FormHeading title={t("auth.deleteAccount.heading")} message={t("auth.deleteAccount.message")} />
			{user.role === "parent" && <RemainingBalanceNotice />}
			<Card>
				{CONSEQUENCES.filter(({ access }) => hasAccess(user, access)).map(({ name, illustration }) => (
					<Row key={name} accessible align="flex-start">
						<IllustrationTile name={illustration} size={40} />
						<Column fill>
							<AppText bold>{t(`auth.deleteAccount.${name}Title`)}</AppText>
							<AppText size="small" color="textSecondary">
								{t(`auth.deleteAccount.${name}Message`)}
							</AppText>
						</Column>
					</Row>
				))}
			</Card>
			<TextField
				control={form.control}
				name="password"
				label={t("auth.fields.password")}
				hint={t("auth.deleteAccount.passwordHint")}
				kind="password"
			/>
		</Screen>
	)
}
