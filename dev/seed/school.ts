import {
	addDays,
	buildDefaultSubjects,
	buildDefaultTerms,
	joinCodesCollection,
	type Permission,
} from "@najma/domain"
import { SEED_ACCOUNTS, SEED_SCHOOL_ID } from "./accounts"
import type { AvatarStyle } from "./avatars"
import { seedAdult } from "./seedAdult"
import { SEED_TIME_ZONE, type SeedContext } from "./seedContext"

type SeedStaff = {
	account: { id: string; name: string }
	style: AvatarStyle
	/** Without one, the request stays waiting. */
	permission?: Permission
	grades?: string[]
}

const MAN: AvatarStyle = { top: "shortFlat", hasBeard: true, backgroundColor: "c7f0e4" }
const WOMAN: AvatarStyle = { top: "hijab", backgroundColor: "cfe0ff" }

const STAFF: SeedStaff[] = [
	{ account: SEED_ACCOUNTS.teacher, style: WOMAN, permission: "teacher", grades: ["4B", "2A"] },
	{ account: { id: "nabil", name: "Nabil Darwish" }, style: MAN, permission: "teacher", grades: ["6A"] },
	{ account: SEED_ACCOUNTS.clerk, style: MAN, permission: "clerk" },
	{ account: SEED_ACCOUNTS.librarian, style: WOMAN, permission: "librarian" },
	{ account: SEED_ACCOUNTS.officer, style: MAN, permission: "dismissal" },
	{ account: SEED_ACCOUNTS.pendingStaff, style: WOMAN },
]

export async function getSeedJoinCode({ database }: Pick<SeedContext, "database">): Promise<string> {
	return (await database.get(joinCodesCollection, SEED_SCHOOL_ID)).code
}

async function seedStaff(
	context: SeedContext,
	{ account, style, permission, grades = [] }: SeedStaff,
): Promise<void> {
	await seedAdult(context, account, style, "staff")
	await context.callFunction(account, "requestStaffAccess", { joinCode: await getSeedJoinCode(context) })
	if (!permission) return
	await context.callFunction(SEED_ACCOUNTS.admin, "setStaffAccess", {
		userId: account.id,
		permissions: [permission],
		grades,
	})
}

export async function seedSchool(context: SeedContext): Promise<void> {
	const { today } = context
	const [firstTerm, secondTerm] = buildDefaultTerms(today)
	context.setTime(-140, "09:00")
	await seedAdult(context, SEED_ACCOUNTS.admin, MAN, "staff")
	await context.callFunction(SEED_ACCOUNTS.admin, "registerSchool", {
		requestId: "school",
		name: { en: "Al Nakheel International School", ar: "مدرسة النخيل العالمية" },
		country: "SA",
		currency: "SAR",
		timeZone: SEED_TIME_ZONE,
		weekendDays: [5, 6],
		location: { latitude: 24.7136, longitude: 46.6753 },
		dismissalTime: "13:30",
		grades: ["1A", "2A", "3A", "4B", "5A", "6A"],
		subjects: buildDefaultSubjects(),
		terms: [
			{ ...firstTerm, startDate: addDays(today, -130), endDate: addDays(today, -31) },
			{ ...secondTerm, startDate: addDays(today, -30), endDate: addDays(today, 70) },
		],
	})
	for (const member of STAFF) await seedStaff(context, member)
	await seedAdult(context, SEED_ACCOUNTS.newStaff, MAN, "staff")
}
