import { buildProgressReportWording, buildSavingsWording, type TableBody } from "@najma/domain"
import type { PageContent } from "../../functions/src/certificates/drawing/drawPage"

function repeatText(text: string, length: number) {
	return text.repeat(length).slice(0, length)
}

function buildLongText(length: number) {
	return {
		en: repeatText("Outstanding work in the regional mathematics olympiad. ", length),
		ar: repeatText("تفوق لافت في أولمبياد الرياضيات STEM على مستوى المنطقة. ", length),
	}
}

function buildSameText(text: string) {
	return { en: text, ar: text }
}

const SUBJECTS = [
	{ en: "Arabic", ar: "اللغة العربية" },
	{ en: "Maths", ar: "الرياضيات" },
	{ en: "Science", ar: "العلوم" },
	{ en: "Social Studies", ar: "الدراسات الاجتماعية" },
	{ en: "Physical Education", ar: "التربية البدنية" },
]

function buildTable(labels: typeof SUBJECTS, comment: string): TableBody {
	return {
		type: "table",
		caption: { en: "Grade 5B · 2026–2027", ar: "الصف 5B · 2026–2027" },
		rows: labels.map((label, index) => ({
			label,
			value: buildSameText(`${100 - 3 * index}%`),
			ratio: 1 - 0.03 * index,
		})),
		totals: [
			{ label: { en: "Average", ar: "المعدل" }, value: buildSameText("94%") },
			...["58", "2", "1", "0"].map((count) => ({
				label: { en: "Days present", ar: "أيام الحضور" },
				value: buildSameText(count),
			})),
		],
		comment,
	}
}

const certificate: PageContent = {
	kind: "certificate",
	emblem: "sportsMedal",
	label: { en: "Certificate", ar: "شهادة" },
	heading: { en: "Al Nakheel International School", ar: "مدرسة النخيل العالمية" },
	title: { en: "Science Fair, First Place", ar: "المركز الأول في معرض العلوم" },
	childName: "Layla Haddad",
	body: {
		type: "citation",
		text: {
			en: "For a solar still that turned a cup of sea water into drinking water.",
			ar: "تقديرًا لابتكار مقطّر شمسي حوّل كوبًا من ماء البحر إلى ماء صالح للشرب.",
		},
	},
	issuerName: buildSameText("Huda Mansour"),
	issuerRole: { en: "Teacher, Grade 5B", ar: "هيئة التدريس، الصف 5B" },
	issuedDate: "2027-01-10",
	reference: "2027-4F9A2C",
}

const report: PageContent = {
	...certificate,
	kind: "report",
	emblem: "graduationCap",
	label: { en: "Report card", ar: "تقرير دراسي" },
	title: { en: "Term 1 Report", ar: "تقرير الفصل الأول" },
	childName: "ليلى عبد الله",
	body: buildTable(SUBJECTS, "A curious, kind classmate who asks the best questions 🎉"),
}

const longestFields = {
	heading: buildLongText(120),
	title: buildLongText(120),
	childName: repeatText("عبد الرحمن بن عبد العزيز Abdulrahman Al Muhaidib ", 60),
	issuerName: buildSameText(repeatText("Wilhelmina Mohammed Abdulwahab ", 60)),
}

/** Each kind at an ordinary size, and at the limits of every field. */
export const SAMPLE_PAGES = {
	certificate,
	report,
	achievement: { ...certificate, ...buildSavingsWording("New bike", 25_000, "SAR") },
	progressReport: {
		...certificate,
		...buildProgressReportWording(
			{
				month: "2026-12",
				dueTaskCount: 48,
				approvedTaskCount: 42,
				earnedStarCount: 310,
				receivedMinor: 125_000,
				savedMinor: -500,
				spentMinor: 46_500,
			},
			"SAR",
		),
	},
	longestCertificate: {
		...certificate,
		...longestFields,
		body: { type: "citation", text: buildLongText(500) },
	},
	longestReport: {
		...report,
		...longestFields,
		body: buildTable(
			[...SUBJECTS, ...SUBJECTS, ...SUBJECTS, ...[20, 30, 40, 50, 60].map(buildLongText)],
			buildLongText(500).ar,
		),
	},
	unbrokenWords: {
		...certificate,
		kind: "achievement",
		title: buildSameText("W".repeat(120)),
		childName: "W".repeat(60),
		body: { type: "citation", text: buildSameText("ش".repeat(500)) },
	},
} satisfies Record<string, PageContent>
