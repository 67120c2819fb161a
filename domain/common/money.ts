import * as z from "zod"
import { isolateLeftToRight, type Language, normalizeDigits, stripBidiControls } from "./text"

export const CURRENCY_CODES = [
	"SAR",
	"AED",
	"QAR",
	"KWD",
	"BHD",
	"OMR",
	"JOD",
	"EGP",
	"USD",
	"EUR",
	"GBP",
] as const
export const currencyCodeSchema = z.enum(CURRENCY_CODES)
export type CurrencyCode = z.infer<typeof currencyCodeSchema>

export const MAX_AMOUNT_MINOR = 10_000_000

/** A positive amount that one call may move, in minor units. */
export const amountMinorSchema = z.int().min(1).max(MAX_AMOUNT_MINOR)

const THREE_DECIMAL_CURRENCIES: CurrencyCode[] = ["KWD", "BHD", "OMR", "JOD"]

const ARABIC_SYMBOLS: Record<CurrencyCode, string> = {
	SAR: "ر.س",
	AED: "د.إ",
	QAR: "ر.ق",
	KWD: "د.ك",
	BHD: "د.ب",
	OMR: "ر.ع",
	JOD: "د.أ",
	EGP: "ج.م",
	USD: "دولار",
	EUR: "يورو",
	GBP: "ج.إ",
}

export function getDecimalCount(currency: CurrencyCode): number {
	return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2
}

/**
 * Returns the typed amount in minor units, or null when `text` is not a valid amount.
 * A comma groups thousands ("1,250.00") or, as on some keypads, marks decimals ("12,50").
 * "1,250" in a three-decimal currency has both readings, so it returns null.
 */
export function parseMoney(text: string, currency: CurrencyCode): number | null {
	const decimalCount = getDecimalCount(currency)
	const latinText = normalizeDigits(stripBidiControls(text)).trim().replace(/٫/g, ".").replace(/[٬،]/g, ",")
	if (decimalCount === 3 && /^[1-9]\d{0,2},\d{3}$/.test(latinText)) return null

	const hasThousandsGroups = /^[1-9]\d{0,2}([,\s]\d{3})+(\.\d*)?$/.test(latinText)
	const decimalText = hasThousandsGroups ? latinText.replace(/[,\s]/g, "") : latinText.replace(",", ".")
	if (!/^(\d{1,12}\.?\d*|\.\d+)$/.test(decimalText)) return null

	const [wholeDigits = "", fractionDigits = ""] = decimalText.split(".")
	if (fractionDigits.length > decimalCount) return null
	const amountMinor = Number(wholeDigits + fractionDigits.padEnd(decimalCount, "0"))
	return Number.isSafeInteger(amountMinor) ? amountMinor : null
}

/** Formats minor units without the currency: "1,250.00". */
export function formatAmount(amountMinor: number, currency: CurrencyCode): string {
	const decimalCount = getDecimalCount(currency)
	const digits = String(Math.abs(amountMinor)).padStart(decimalCount + 1, "0")
	const wholeDigits = digits.slice(0, -decimalCount).replace(/\B(?=(\d{3})+$)/g, ",")
	return `${amountMinor < 0 ? "−" : ""}${wholeDigits}.${digits.slice(-decimalCount)}`
}

export function getCurrencySymbol(currency: CurrencyCode, language: Language): string {
	return language === "ar" ? ARABIC_SYMBOLS[currency] : currency
}

/** Formats minor units with the currency: "SAR 46.50" or "46.50 ر.س". */
export function formatMoney(amountMinor: number, currency: CurrencyCode, language: Language): string {
	const amount = formatAmount(amountMinor, currency)
	const symbol = getCurrencySymbol(currency, language)
	return language === "ar" ? `${isolateLeftToRight(amount)} ${symbol}` : `${symbol} ${amount}`
}

/** Returns the schema of an amount field: typed text in, minor units out. */
export function createMoneyTextSchema(
	currency: CurrencyCode,
	{ allowZero = false } = {},
): z.ZodType<number, string> {
	return z
		.string()
		.transform((text) => parseMoney(text, currency))
		.pipe(
			z
				.number(`common.validation.amount:${formatAmount(1250, currency)}`)
				.min(allowZero ? 0 : 1, "common.validation.amountZero")
				.max(MAX_AMOUNT_MINOR, `common.validation.tooLarge:${formatAmount(MAX_AMOUNT_MINOR, currency)}`),
		)
}
