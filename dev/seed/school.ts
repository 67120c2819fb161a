import { addDays, buildUser, schoolsCollection, type User, usersCollection } from "@najma/domain"
import { getSeedEmail, SEED_ACCOUNTS, SEED_PASSWORD, SEED_SCHOOL_ID } from "./accounts"
import { type AvatarStyle, drawAvatar } from "./avatars"
import { SEED_TIME_ZONE, type SeedContext } from "./seedContext"

export async function seedAdult(
	context: SeedContext,
	{ id, name }: { id: string; name: string },
	style: AvatarStyle,
	fields: Partial<User> & Pick<User, "role">,
): Promise<void> {
	const email = getSeedEmail(id)
	await context.auth.createUser({ uid: id, email, password: SEED_PASSWORD, emailVerified: true })
	const photoUrl = await context.mediaStore.upload(await drawAvatar(name, style), "profilePhoto")
	const user = buildUser({
		id,
		name,
		email,
		photoUrl,
		phone: "+966501234567",
		locale: "en",
		createdAt: context.clock.getNow().toISOString(),
		...fields,
	})
	await context.database.runTransaction((transaction) => transaction.set(usersCollection, user))
}

export async function seedSchool(context: SeedContext): Promise<void> {
	const { today } = context
	context.setTime(-140, "09:00")
	await context.database.runTransaction((transaction) =>
		transaction.set(schoolsCollection, {
			id: SEED_SCHOOL_ID,
			name: { en: "Al Nakheel International School", ar: "مدرسة النخيل العالمية" },
			country: "SA",
			currency: "SAR",
			timeZone: SEED_TIME_ZONE,
			weekendDays: [5, 6],
			location: { latitude: 24.7136, longitude: 46.6753 },
			dismissalTime: "13:30",
			grades: ["1A", "2A", "3A", "4B", "5A", "6A"],
			subjects: [
				{ id: "arabic", name: { en: "Arabic", ar: "اللغة العربية" } },
				{ id: "maths", name: { en: "Maths", ar: "الرياضيات" } },
				{ id: "science", name: { en: "Science", ar: "العلوم" } },
				{ id: "english", name: { en: "English", ar: "اللغة الإنجليزية" } },
				{ id: "art", name: { en: "Art", ar: "الفنون" } },
			],
			terms: [
				{
					id: "term1",
					name: { en: "Term 1", ar: "الفصل الأول" },
					startDate: addDays(today, -130),
					endDate: addDays(today, -31),
				},
				{
					id: "term2",
					name: { en: "Term 2", ar: "الفصل الثاني" },
					startDate: addDays(today, -30),
					endDate: addDays(today, 70),
				},
			],
			defaultDailyLimitMinor: 5000,
			createdAt: transaction.now.toISOString(),
		}),
	)
	const staff = { role: "staff", schoolId: SEED_SCHOOL_ID } as const
	const man = { top: "shortFlat", hasBeard: true, backgroundColor: "c7f0e4" } as const
	const woman = { top: "hijab", backgroundColor: "cfe0ff" } as const
	await seedAdult(context, SEED_ACCOUNTS.admin, man, { ...staff, permissions: ["admin"] })
	await seedAdult(context, SEED_ACCOUNTS.teacher, woman, {
		...staff,
		permissions: ["teacher"],
		grades: ["4B", "2A"],
	})
	await seedAdult(context, SEED_ACCOUNTS.clerk, man, { ...staff, permissions: ["clerk"] })
	await seedAdult(context, SEED_ACCOUNTS.librarian, woman, { ...staff, permissions: ["librarian"] })
	await seedAdult(context, SEED_ACCOUNTS.officer, man, { ...staff, permissions: ["dismissal"] })
}
