import { type CurrencyCode, formatDisplayMoney } from "@najma/domain"
import { useCurrentUser } from "../useCurrentUser"
import { useLanguage } from "../useLocale"

const NO_BREAK_SPACE = "\u00a0"

/** Returns the currency in which the user sees amounts of `settlementCurrency`. */
export function useDisplayCurrency(settlementCurrency: CurrencyCode): CurrencyCode {
	return useCurrentUser().currency ?? settlementCurrency
}

/** Returns a function that formats a settlement amount in the user's display currency, with no line break in it. */
export function useMoneyFormat(): (amountMinor: number, currency: CurrencyCode) => string {
	const language = useLanguage()
	const displayCurrency = useCurrentUser().currency
	return (amountMinor, currency) =>
		formatDisplayMoney(amountMinor, currency, displayCurrency ?? currency, language).replaceAll(
			" ",
			NO_BREAK_SPACE,
		)
}
