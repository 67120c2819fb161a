import { type CurrencyCode, formatMoney } from "@najma/domain"
import { useLanguage } from "../useLocale"

/** Returns a function that formats a settlement amount in the user's display currency. */
export function useMoneyFormat(): (amountMinor: number, currency: CurrencyCode) => string {
	const language = useLanguage()
	return (amountMinor, currency) => formatMoney(amountMinor, currency, language)
}
