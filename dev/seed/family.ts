import {
	addDays,
	buildChild,
	buildStudent,
	buildUser,
	type Child,
	childrenCollection,
	familiesCollection,
	schoolsCollection,
	studentsCollection,
	usersCollection,
} from "@najma/domain"
import { SEED_ACCOUNTS, SEED_SCHOOL_ID } from "./accounts"
import { type AvatarStyle, drawAvatar } from "./avatars"
import { seedAdult } from "./school"
import type { SeedContext } from "./seedContext"

type Person = { id: string; name: string }
type SeedChild = Person & AvatarStyle & { grade: string; age: number; allergens?: Child["allergens"] }

async function seedOneFamily(
	context: SeedContext,
	owner: Person,
	guardians: Person[],
	children: SeedChild[],
): Promise<void> {
	const familyId = `${owner.id}_family`
	const member = { familyId, enrolledSchoolIds: children.length > 0 ? [SEED_SCHOOL_ID] : [] }
	const school = await context.database.get(schoolsCollection, SEED_SCHOOL_ID)
	await seedAdult(context, owner, { top: "hijab", backgroundColor: "ffd9e6" }, { role: "parent", ...member })
	for (const guardian of guardians)
		await seedAdult(
			context,
			guardian,
			{ top: "shortWaved", hasBeard: true, backgroundColor: "ffe9ad" },
			{ role: "guardian", ...member },
		)
	for (const [index, { id, name, grade, age, allergens = [], ...style }] of children.entries()) {
		const photoUrl = await context.mediaStore.upload(await drawAvatar(name, style), "childPhoto")
		const createdAt = new Date(context.clock.getNow().getTime() + index).toISOString()
		const child = buildChild(school, {
			id,
			name,
			grade,
			familyId,
			photoUrl,
			allergens,
			birthDate: addDays(context.today, -365 * age - 40),
			enrollmentStatus: "confirmed",
			createdAt,
		})
		await context.database.runTransaction((transaction) => {
			transaction.set(childrenCollection, child)
			transaction.set(studentsCollection, buildStudent(child))
			transaction.set(
				usersCollection,
				buildUser({ id, name, photoUrl, role: "child", locale: "en", createdAt, ...member }),
			)
		})
	}
	await context.database.runTransaction((transaction) =>
		transaction.set(familiesCollection, {
			id: familyId,
			ownerId: owner.id,
			ownerName: owner.name,
			guardianIds: guardians.map(({ id }) => id),
			childIds: children.map(({ id }) => id),
			subscriptionId: null,
			createdAt: transaction.now.toISOString(),
		}),
	)
}

export async function seedFamily(context: SeedContext): Promise<void> {
	const { parent, guardian, layla, omar, noor, newParent } = SEED_ACCOUNTS
	context.setTime(-135, "18:00")
	await seedOneFamily(
		context,
		parent,
		[guardian],
		[
			{ ...layla, grade: "4B", age: 9, top: "curly", backgroundColor: "ffe9ad", allergens: ["sesame"] },
			{ ...omar, grade: "2A", age: 7, top: "shortCurly", backgroundColor: "c7f0e4" },
			{ ...noor, grade: "6A", age: 11, top: "bob", backgroundColor: "dfd3ff" },
		],
	)
	await seedOneFamily(context, newParent, [], [])
	const classmates = [
		["Adam Khalil", "shortFlat"],
		["Maryam Idris", "straight02"],
		["Rana Saleh", "bob"],
		["Tariq Nasser", "shortCurly"],
		["Yusuf Amin", "shortWaved"],
		["Ziad Farouk", "shortRound"],
		["جود العتيبي", "longButNotTooLong"],
	] as const
	for (const [index, [name, top]] of classmates.entries()) {
		await seedOneFamily(
			context,
			{ id: `parent${index}`, name: `Amal ${name.split(" ")[1]}` },
			[],
			[
				{
					id: `parent${index}_child`,
					name,
					top,
					grade: "4B",
					age: 9,
					backgroundColor: ["cfe0ff", "ffe9ad", "dfd3ff", "c7f0e4"][index % 4] ?? "",
				},
			],
		)
	}
}
