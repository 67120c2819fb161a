import {
	allergenListSchema,
	type Child,
	createMoneyTextSchema,
	formatAmount,
	type StoreAccount,
} from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import * as z from "zod"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { AllergenField } from "../../components/form/AllergenField"
import { FormScreen } from "../../components/form/FormScreen"
import { MoneyField } from "../../components/form/MoneyField"
import { SpendingCard } from "../../components/purchases/SpendingCard"
import { Card } from "../../components/ui/Card"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { showSuccessToast } from "../../helpers/toasts"
import { useStoreAccount } from "../../hooks/purchases/useStoreAccount"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm } from "../../hooks/useZodForm"

function StoreSettingsForm({ child, account }: { child: Child; account: StoreAccount }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const { currency } = child
	const amountSchema = createMoneyTextSchema(currency, { allowZero: true })
	const form = useZodForm({
		schema: z.object({
			dailyLimitMinor: amountSchema,
			lowBalanceMinor: amountSchema,
			allergens: allergenListSchema,
		}),
		defaultValues: {
			dailyLimitMinor: formatAmount(child.dailyLimitMinor, currency),
			lowBalanceMinor: formatAmount(account.lowBalanceMinor, currency),
			allergens: child.allergens,
		},
		syncsDefaultValues: true,
		async onSubmit(settings) {
			await callFunction("updateStoreSettings", { ...settings, childId: child.id })
			showSuccessToast(t("purchases.settings.saved"))
			navigation.goBack()
		},
	})

	return (
		<FormScreen title={t("purchases.settings.title")} form={form} submitLabel={t("common.save")}>
			<SpendingCard child={child} />
			<Card>
				<MoneyField
					control={form.control}
					name="dailyLimitMinor"
					currency={currency}
					label={t("purchases.settings.dailyLimit")}
					hint={t("purchases.settings.dailyLimitHint")}
				/>
				<MoneyField
					control={form.control}
					name="lowBalanceMinor"
					currency={currency}
					label={t("purchases.settings.lowBalance")}
					hint={t("purchases.settings.lowBalanceHint")}
				/>
			</Card>
			<Card>
				<AllergenField
					control={form.control}
					name="allergens"
					label={t("purchases.settings.allergies")}
					hint={t("purchases.settings.allergiesHint")}
				/>
			</Card>
		</FormScreen>
	)
}

function StoreSettingsLoader({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const result = useStoreAccount(child)
	return (
		<QueryScreen title={t("purchases.settings.title")} result={result}>
			{(account) => <StoreSettingsForm child={child} account={account} />}
		</QueryScreen>
	)
}

export function StoreSettingsScreen(): ReactElement {
	const { t } = useLocale()
	return (
		<SelectedChildGate title={t("purchases.settings.title")} requiresEnrollment>
			{(child) => <StoreSettingsLoader child={child} />}
		</SelectedChildGate>
	)
}
