import { COUNTRY_CODES, type CountryCode, CURRENCY_CODES, getCountryDefaults } from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../../hooks/useLocale"
import { SelectField } from "../../form/SelectField"
import type { SchoolFieldsProps } from "./schoolForm"

export function CountryFields({ form }: SchoolFieldsProps): ReactElement {
	const { t } = useLocale()

	function applyCountryDefaults(country: CountryCode): void {
		const { currency, timeZone, weekendDays } = getCountryDefaults(country)
		form.setValue("currency", currency)
		form.setValue("timeZone", timeZone)
		form.setValue("weekendDays", weekendDays)
	}

	return (
		<>
			<SelectField
				control={form.control}
				name="country"
				label={t("school.fields.country")}
				options={COUNTRY_CODES.map((value) => ({ value, label: t(`school.countries.${value}`) }))}
				onSelect={applyCountryDefaults}
			/>

			<SelectField
				control={form.control}
				name="currency"
				hint={t("school.fields.currencyHint")}
				label={t("school.fields.currency")}
				options={CURRENCY_CODES.map((value) => ({ value, label: t(`wallet.currency.names.${value}`) }))}
			/>
		</>
	)
}
