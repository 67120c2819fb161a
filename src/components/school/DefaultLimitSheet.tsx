import { createMoneyTextSchema, formatAmount, type School } from "@najma/domain"
import type { ReactElement } from "react"
import * as z from "zod"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm } from "../../hooks/useZodForm"
import { FormSheet } from "../form/FormSheet"
import { MoneyField } from "../form/MoneyField"

export function DefaultLimitSheet({
	school,
	onClose,
}: {
	school: School
	onClose: () => void
}): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const { currency } = school
	const form = useZodForm({
		schema: z.object({ defaultDailyLimitMinor: createMoneyTextSchema(currency, { allowZero: true }) }),
		defaultValues: { defaultDailyLimitMinor: formatAmount(school.defaultDailyLimitMinor, currency) },
		async onSubmit(values) {
			await callFunction("updateSchool", values)
			showSuccessToast(t("school.settings.saved"))
			onClose()
		},
	})

	return (
		<FormSheet
			form={form}
			title={t("school.settings.dailyLimit")}
			message={t("school.settings.dailyLimitMessage")}
			submitLabel={t("common.save")}
			onClose={onClose}
		>
			<MoneyField
				control={form.control}
				name="defaultDailyLimitMinor"
				currency={currency}
				label={t("school.settings.dailyLimitLabel")}
				hint={t("school.settings.dailyLimitHint")}
			/>
		</FormSheet>
	)
}
