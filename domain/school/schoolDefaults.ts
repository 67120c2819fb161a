import type { CurrencyCode } from "../common/money"
import { localizeText } from "../locales/translator"
import type { School, Subject, Term } from "./school"

type CountryDefaults = {
	currency: CurrencyCode
	/** The first is the default. */
	timeZones: [string, ...string[]]
	weekendDays: number[]
}

const FRIDAY_SATURDAY = [5, 6]
const SATURDAY_SUNDAY = [6, 0]

const DEFAULTS_BY_COUNTRY = {
	SA: { currency: "SAR", timeZones: ["Asia/Riyadh"], weekendDays: FRIDAY_SATURDAY },
	AE: { currency: "AED", timeZones: ["Asia/Dubai"], weekendDays: SATURDAY_SUNDAY },
	QA: { currency: "QAR", timeZones: ["Asia/Qatar"], weekendDays: FRIDAY_SATURDAY },
	KW: { currency: "KWD", timeZones: ["Asia/Kuwait"], weekendDays: FRIDAY_SATURDAY },
	BH: { currency: "BHD", timeZones: ["Asia/Bahrain"], weekendDays: FRIDAY_SATURDAY },
	OM: { currency: "OMR", timeZones: ["Asia/Muscat"], weekendDays: FRIDAY_SATURDAY },
	JO: { currency: "JOD", timeZones: ["Asia/Amman"], weekendDays: FRIDAY_SATURDAY },
	EG: { currency: "EGP", timeZones: ["Africa/Cairo"], weekendDays: FRIDAY_SATURDAY },
	GB: { currency: "GBP", timeZones: ["Europe/London"], weekendDays: SATURDAY_SUNDAY },
	FR: { currency: "EUR", timeZones: ["Europe/Paris"], weekendDays: SATURDAY_SUNDAY },
	DE: { currency: "EUR", timeZones: ["Europe/Berlin"], weekendDays: SATURDAY_SUNDAY },
	US: {
		currency: "USD",
		timeZones: [
			"America/New_York",
			"America/Chicago",
			"America/Denver",
			"America/Phoenix",
			"America/Los_Angeles",
			"America/Anchorage",
			"Pacific/Honolulu",
		],
		weekendDays: SATURDAY_SUNDAY,
	},
} as const satisfies Record<string, CountryDefaults>

export type CountryCode = keyof typeof DEFAULTS_BY_COUNTRY
export const COUNTRY_CODES = Object.keys(DEFAULTS_BY_COUNTRY) as CountryCode[]
export const SCHOOL_TIME_ZONES = COUNTRY_CODES.flatMap((country) => DEFAULTS_BY_COUNTRY[country].timeZones)

export function getCountryDefaults(
	country: CountryCode,
): Pick<School, "currency" | "timeZone" | "weekendDays"> {
	const { currency, timeZones, weekendDays } = DEFAULTS_BY_COUNTRY[country]
	return { currency, timeZone: timeZones[0], weekendDays }
}

/** Uses the time zone rather than the locale, because phones in many countries are set to en-US. */
export function guessCountry(deviceTimeZone: string | null): CountryCode {
	const country = COUNTRY_CODES.find((code) =>
		DEFAULTS_BY_COUNTRY[code].timeZones.some((timeZone) => timeZone === deviceTimeZone),
	)
	return country ?? "SA"
}

/** About 50 SAR, as a round amount. */
export const DEFAULT_DAILY_LIMITS_MINOR: Record<CurrencyCode, number> = {
	SAR: 5000,
	AED: 5000,
	QAR: 5000,
	KWD: 4000,
	BHD: 5000,
	OMR: 5000,
	JOD: 10_000,
	EGP: 65_000,
	USD: 1500,
	EUR: 1200,
	GBP: 1000,
}

export const DEFAULT_GRADES = ["1A", "2A", "3A", "4A", "5A", "6A"]
export const DEFAULT_DISMISSAL_TIME = "13:30"

const DEFAULT_SUBJECT_IDS = ["arabic", "maths", "science", "english", "art"] as const

export function buildDefaultSubjects(): Subject[] {
	return DEFAULT_SUBJECT_IDS.map((id) => ({ id, name: localizeText((t) => t(`school.defaults.${id}`)) }))
}

/** Returns two terms of the school year that contains `today`; from July on, that is the coming year. */
export function buildDefaultTerms(today: string): [Term, Term] {
	const startYear = Number(today.slice(0, 4)) - (today.slice(5) < "07-01" ? 1 : 0)
	return [
		{
			id: "term1",
			name: localizeText((t) => t("school.defaults.term1")),
			startDate: `${startYear}-08-24`,
			endDate: `${startYear + 1}-01-15`,
		},
		{
			id: "term2",
			name: localizeText((t) => t("school.defaults.term2")),
			startDate: `${startYear + 1}-01-16`,
			endDate: `${startYear + 1}-06-30`,
		},
	]
}
