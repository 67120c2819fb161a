import {
	CURRENCY_CODES,
	type CurrencyCode,
	EXCHANGE_RATES_DATE,
	formatDate,
	getExchangeRate,
	isolateLeftToRight,
	usersCollection,
} from "@najma/domain"
import type { ReactElement } from "react"
import { AppText } from "../../components/ui/AppText"
import { CheckRow } from "../../components/ui/CheckRow"
import { Notice } from "../../components/ui/Notice"
import { RowGroup } from "../../components/ui/RowGroup"
import { Screen } from "../../components/ui/Screen"
import { getErrorMessage } from "../../helpers/errorMessages"
import { showErrorToast } from "../../helpers/toasts"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { useServices } from "../../hooks/useServices"

export function CurrencyScreen(): ReactElement {
	const { t, language } = useLocale()
	const { backend } = useServices()
	const user = useCurrentUser()

	// Not awaited: the profile's listener sees the local write at once, even offline.
	function selectCurrency(currency: CurrencyCode | null): void {
		backend
			.updateDocument(usersCollection, user.id, { currency })
			.catch((error: unknown) => showErrorToast(getErrorMessage(error, language)))
	}

	function describeRate(currency: CurrencyCode): string {
		if (currency === "USD") return currency
		const { unitsPerUsd, isPegged } = getExchangeRate(currency)
		const rate = isolateLeftToRight(`1 USD = ${unitsPerUsd} ${currency}`)
		return t(isPegged ? "wallet.currency.peggedRate" : "wallet.currency.estimatedRate", { rate })
	}

	return (
		<Screen title={t("wallet.currency.title")}>
			<Notice message={t("wallet.currency.notice")} />
			<RowGroup>
				<CheckRow
					role="radio"
					label={t("wallet.currency.schoolCurrency")}
					description={t("wallet.currency.schoolCurrencyHint")}
					isChecked={user.currency === null}
					onChange={() => selectCurrency(null)}
				/>
			</RowGroup>
			<RowGroup>
				{CURRENCY_CODES.map((currency) => (
					<CheckRow
						key={currency}
						role="radio"
						label={t(`wallet.currency.names.${currency}`)}
						description={describeRate(currency)}
						isChecked={user.currency === currency}
						onChange={() => selectCurrency(currency)}
					/>
				))}
			</RowGroup>
			<AppText size="caption" color="textSecondary">
				{t("wallet.currency.ratesNote", { date: formatDate(EXCHANGE_RATES_DATE, language) })}
			</AppText>
		</Screen>
	)
}
