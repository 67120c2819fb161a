import {
	addDays,
	buildTemplateDraft,
	CERTIFICATE_TEMPLATES,
	type CertificateDraft,
	isSchoolDay,
	queryCertificateJobs,
	queryGradeStudents,
	schoolsCollection,
} from "@najma/domain"
import { runCertificateJob } from "../../functions/src/certificates/runCertificateJob"
import { SEED_ACCOUNTS, SEED_SCHOOL_ID } from "./accounts"
import type { SeedContext } from "./seedContext"

const { admin, teacher, parent, layla, omar, noor } = SEED_ACCOUNTS
const [starOfTheWeek, excellence, mostImproved, kindness] = CERTIFICATE_TEMPLATES

const SCIENCE_FAIR: CertificateDraft = {
	emblem: "sportsMedal",
	title: { en: "Science Fair, First Place", ar: "المركز الأول في معرض العلوم" },
	citation: {
		en: "For a solar still that turned a cup of sea water into drinking water.",
		ar: "تقديرًا لابتكار مقطّر شمسي حوّل كوبًا من ماء البحر إلى ماء صالح للشرب.",
	},
}

const AWARDS = [
	{
		requestId: "star",
		dayOffset: -80,
		grade: "4B",
		childIds: [layla.id],
		...buildTemplateDraft(starOfTheWeek),
	},
	{
		requestId: "excellence",
		dayOffset: -29,
		grade: "6A",
		childIds: [noor.id],
		...buildTemplateDraft(excellence),
	},
	{
		requestId: "kindness",
		dayOffset: -12,
		grade: "4B",
		childIds: [layla.id, "parent1_child"],
		...buildTemplateDraft(kindness),
	},
	{
		requestId: "improved",
		dayOffset: -4,
		grade: "2A",
		childIds: [omar.id],
		...buildTemplateDraft(mostImproved),
	},
	{ requestId: "science", dayOffset: 0, grade: "4B", childIds: [layla.id], ...SCIENCE_FAIR },
]

const OPENED_DOCUMENTS = [
	{ requestId: "star", childId: layla.id, adultId: parent.id },
	{ requestId: "kindness", childId: layla.id, adultId: parent.id },
	{ requestId: "reports", childId: layla.id, adultId: parent.id },
	...[0, 1, 3, 5].map((index) => ({
		requestId: "reports",
		childId: `parent${index}_child`,
		adultId: `parent${index}`,
	})),
]

/** Draws the documents that the emulator's trigger has not reached, before their backdated jobs can expire. */
export function finishCertificateJobs(context: SeedContext): Promise<void> {
	return context.database.processEach(queryCertificateJobs(new Date().toISOString()), (job) =>
		runCertificateJob(context, job),
	)
}

/** Records the last two weeks of the first term, so that its report cards show attendance. */
async function seedFirstTermAttendance(context: SeedContext, childIds: string[]): Promise<void> {
	const school = await context.database.get(schoolsCollection, SEED_SCHOOL_ID)
	const dates = Array.from({ length: 14 }, (_, index) => addDays(context.today, -31 - index))
	context.setTime(-31, "14:00")
	for (const [dayIndex, date] of dates.filter((candidate) => isSchoolDay(school, candidate)).entries()) {
		await context.callFunction(teacher, "saveAttendance", {
			grade: "4B",
			date,
			entries: childIds.map((childId, childIndex) => ({
				childId,
				status: childIndex === dayIndex ? "late" : "present",
			})),
		})
	}
}

export async function seedCertificates(context: SeedContext): Promise<void> {
	for (const { dayOffset, ...award } of AWARDS) {
		context.setTime(dayOffset, "12:10")
		await context.callFunction(award.grade === "6A" ? admin : teacher, "issueCertificates", award)
	}

	const students = await context.database.list(queryGradeStudents(SEED_SCHOOL_ID, "4B"))
	const childIds = students.map(({ id }) => id)
	await seedFirstTermAttendance(context, childIds)
	context.setTime(-30, "13:00")
	await context.callFunction(teacher, "issueReportCards", {
		requestId: "reports",
		grade: "4B",
		termId: "term1",
		childIds,
		commentsByChildId: {
			[layla.id]: "Layla asks the best questions, and always helps her table. A lovely term.",
		},
	})

	context.setTime(-1, "19:30")
	for (const { requestId, childId, adultId } of OPENED_DOCUMENTS) {
		const certificateId = `${teacher.id}_${requestId}_${childId}`
		await context.callFunction({ id: adultId }, "markCertificateOpened", { certificateId, revision: 1 })
	}
}
