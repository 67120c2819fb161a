import { formatPercent } from "../academics/averages"
import { formatDate } from "../common/dateFormats"
import { type CurrencyCode, formatMoney } from "../common/money"
import { localizeText } from "../locales/translator"
import type { CertificateWording } from "./content"

export type ProgressReportFigures = {
	/** "YYYY-MM". */
	month: string
	/** The tasks that were due in the month, and how many of those were approved. */
	dueTaskCount: number
	approvedTaskCount: number
	earnedStarCount: number
	receivedMinor: number
	/** Net of withdrawals, so it can be negative. */
	savedMinor: number
	spentMinor: number
}

const MONEY_FIELDS = ["receivedMinor", "savedMinor", "spentMinor"] as const
const COUNT_FIELDS = ["approvedTaskCount", "dueTaskCount", "earnedStarCount"] as const

export function buildProgressReportWording(
	figures: ProgressReportFigures,
	currency: CurrencyCode,
): CertificateWording {
	const taskRatio =
		figures.dueTaskCount > 0 ? Math.min(figures.approvedTaskCount / figures.dueTaskCount, 1) : null
	const taskRow = {
		label: localizeText((t) => t("certificates.progressReport.taskShare")),
		value: localizeText(() => (taskRatio === null ? "–" : formatPercent(taskRatio * 100))),
		ratio: taskRatio,
	}
	const largestMinor = Math.max(1, ...MONEY_FIELDS.map((field) => figures[field]))
	const moneyRows = MONEY_FIELDS.map((field) => ({
		label: localizeText((t) => t(`certificates.progressReport.${field}`)),
		value: localizeText((_, language) => formatMoney(figures[field], currency, language)),
		ratio: Math.max(figures[field], 0) / largestMinor,
	}))

	return {
		kind: "report",
		emblem: "chartIncreasing",
		label: localizeText((t) => t("certificates.progressReport.label")),
		title: localizeText((t, language) =>
			t("certificates.progressReport.title", {
				month: formatDate(`${figures.month}-01`, language, "monthYear"),
			}),
		),
		body: {
			type: "table",
			caption: localizeText((t) => t("certificates.progressReport.caption")),
			rows: [taskRow, ...moneyRows],
			totals: COUNT_FIELDS.map((field) => ({
				label: localizeText((t) => t(`certificates.progressReport.${field}`)),
				value: localizeText(() => String(figures[field])),
			})),
			comment: "",
		},
	}
}
