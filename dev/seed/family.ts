import { addDays, type Allergen } from "@najma/domain"
import { getSeedEmail, SEED_ACCOUNTS } from "./accounts"
import type { AvatarStyle } from "./avatars"
import { getSeedJoinCode } from "./school"
import { seedAdult, uploadAvatar } from "./seedAdult"
import type { SeedContext } from "./seedContext"

type Person = { id: string; name: string }

/** `id` is the parent's id, "_" and the request id that creates the child. */
type SeedChild = Person & { style: AvatarStyle; grade: string; age: number; allergens?: Allergen[] }

const { parent, guardian, layla, omar, noor, newParent, pendingParent, admin } = SEED_ACCOUNTS

const MOTHER: AvatarStyle = { top: "hijab", backgroundColor: "ffd9e6" }
const FATHER: AvatarStyle = { top: "shortWaved", hasBeard: true, backgroundColor: "ffe9ad" }

const HADDAD_CHILDREN: SeedChild[] = [
	{
		...layla,
		grade: "4B",
		age: 9,
		style: { top: "curly", backgroundColor: "ffe9ad" },
		allergens: ["sesame"],
	},
	{ ...omar, grade: "2A", age: 7, style: { top: "shortCurly", backgroundColor: "c7f0e4" } },
	{ ...noor, grade: "6A", age: 11, style: { top: "bob", backgroundColor: "dfd3ff" } },
]

const CLASSMATES: { name: string; parentName: string; style: AvatarStyle }[] = [
	{ name: "Adam Khalil", parentName: "Amal Khalil", style: { top: "shortFlat", backgroundColor: "cfe0ff" } },
	{
		name: "Maryam Idris",
		parentName: "Salma Idris",
		style: { top: "straight02", backgroundColor: "ffe9ad" },
	},
	{ name: "Rana Saleh", parentName: "Hind Saleh", style: { top: "bob", backgroundColor: "dfd3ff" } },
	{
		name: "Tariq Nasser",
		parentName: "Dalal Nasser",
		style: { top: "shortCurly", backgroundColor: "c7f0e4" },
	},
	{ name: "Yusuf Amin", parentName: "Rasha Amin", style: { top: "shortWaved", backgroundColor: "cfe0ff" } },
	{
		name: "Ziad Farouk",
		parentName: "Ghada Farouk",
		style: { top: "shortRound", backgroundColor: "ffe9ad" },
	},
	{
		name: "جود العتيبي",
		parentName: "نورة العتيبي",
		style: { top: "longButNotTooLong", backgroundColor: "dfd3ff" },
	},
]

async function seedChild(context: SeedContext, owner: Person, child: SeedChild): Promise<void> {
	const { id, name, style, grade, age, allergens = [] } = child
	await context.callFunction(owner, "addChild", {
		requestId: id.slice(`${owner.id}_`.length),
		name,
		birthDate: addDays(context.today, -365 * age - 40),
		photoUrl: await uploadAvatar(context, owner, "childPhoto", { name, ...style }),
		allergens,
		joinCode: await getSeedJoinCode(context),
		grade,
	})
}

async function seedEnrolledFamily(context: SeedContext, owner: Person, children: SeedChild[]): Promise<void> {
	await seedAdult(context, owner, MOTHER, "parent")
	for (const child of children) {
		await seedChild(context, owner, child)
		await context.callFunction(admin, "confirmEnrollment", { childId: child.id })
	}
}

async function seedGuardian(context: SeedContext): Promise<void> {
	await seedAdult(context, guardian, FATHER, "parent")
	const { code } = await context.callFunction(parent, "inviteGuardian", {
		requestId: guardian.id,
		email: getSeedEmail(guardian.id),
	})
	await context.callFunction(guardian, "acceptInvitation", { code })
}

/** One child waits for the school, and the other was declined. */
async function seedPendingFamily(context: SeedContext): Promise<void> {
	const pendingChild: SeedChild = {
		id: "lina_hana",
		name: "Hana Barakat",
		grade: "4B",
		age: 9,
		style: { top: "straight01", backgroundColor: "ffd9e6" },
	}
	const declinedChild: SeedChild = {
		id: "lina_sami",
		name: "Sami Barakat",
		grade: "3A",
		age: 6,
		style: { top: "shortRound", backgroundColor: "cfe0ff" },
	}
	await seedAdult(context, pendingParent, MOTHER, "parent")
	await seedChild(context, pendingParent, pendingChild)
	await seedChild(context, pendingParent, declinedChild)
	await context.callFunction(admin, "declineEnrollment", {
		childId: declinedChild.id,
		note: "Our records have Sami in 1A.",
	})
}

export async function seedFamily(context: SeedContext): Promise<void> {
	context.setTime(-135, "18:00")
	await seedEnrolledFamily(context, parent, HADDAD_CHILDREN)
	await seedGuardian(context)
	for (const [index, { parentName, ...classmate }] of CLASSMATES.entries()) {
		const owner = { id: `parent${index}`, name: parentName }
		await seedEnrolledFamily(context, owner, [{ ...classmate, id: `${owner.id}_child`, grade: "4B", age: 9 }])
	}

	context.setTime(-1, "19:30")
	await seedAdult(context, newParent, MOTHER, "parent")
	await seedPendingFamily(context)
	await context.callFunction(parent, "inviteGuardian", {
		requestId: newParent.id,
		email: getSeedEmail(newParent.id),
	})
}
