import { type CurrencyCode, formatMoney, getDecimalCount } from "../common/money"
import type { Language } from "../common/text"

/** The date on which EXCHANGE_RATES was last edited. */
export const EXCHANGE_RATES_DATE = "2027-01-08"

/**
 * A pegged rate is the central bank's official peg to the US dollar. The others move with the market; theirs are
 * rounded estimates that come from no rate feed. Rates affect display only.
 */
const EXCHANGE_RATES: Record<CurrencyCode, { unitsPerUsd: number; isPegged: boolean }> = {
	USD: { unitsPerUsd: 1, isPegged: true },
	SAR: { unitsPerUsd: 3.75, isPegged: true },
	AED: { unitsPerUsd: 3.6725, isPegged: true },
	QAR: { unitsPerUsd: 3.64, isPegged: true },
	BHD: { unitsPerUsd: 0.376, isPegged: true },
	OMR: { unitsPerUsd: 0.3845, isPegged: true },
	JOD: { unitsPerUsd: 0.709, isPegged: true },
	KWD: { unitsPerUsd: 0.31, isPegged: false },
	EGP: { unitsPerUsd: 50, isPegged: false },
	EUR: { unitsPerUsd: 0.9, isPegged: false },
	GBP: { unitsPerUsd: 0.75, isPegged: false },
}

export function getExchangeRate(currency: CurrencyCode): (typeof EXCHANGE_RATES)[CurrencyCode] {
	return EXCHANGE_RATES[currency]
}

function getMinorUnitsPerUsd(currency: CurrencyCode): number {
	return EXCHANGE_RATES[currency].unitsPerUsd * 10 ** getDecimalCount(currency)
}

/** Rounds half away from zero, so that a debit and its refund convert to the same magnitude. */
export function convertMoney(
	amountMinor: number,
	fromCurrency: CurrencyCode,
	toCurrency: CurrencyCode,
): number {
	const rate = getMinorUnitsPerUsd(toCurrency) / getMinorUnitsPerUsd(fromCurrency)
	return Math.sign(amountMinor) * Math.round(Math.abs(amountMinor) * rate)
}

/** Formats a settlement amount exactly ("SAR 37.50"), or approximately in another display currency ("≈ USD 10.00"). */
export function formatDisplayMoney(
	amountMinor: number,
	currency: CurrencyCode,
	displayCurrency: CurrencyCode,
	language: Language,
): string {
	const text = formatMoney(convertMoney(amountMinor, currency, displayCurrency), displayCurrency, language)
	return displayCurrency === currency ? text : `≈ ${text}`
}
