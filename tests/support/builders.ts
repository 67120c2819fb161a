// Each builder writes a finished state with unique ids, so that no test depends on another.
import { randomUUID } from "node:crypto"
import {
	addDays,
	buildChild,
	buildStudent,
	buildUser,
	type Child,
	childrenCollection,
	familiesCollection,
	type Family,
	type FamilyUser,
	getAdultIds,
	getLocalDate,
	type Permission,
	type School,
	schoolsCollection,
	type StaffUser,
	studentsCollection,
	type User,
	usersCollection,
} from "@najma/domain"
import type { TestServer } from "./server"

export const TEST_PASSWORD = "test-password-1"

export async function createTestSchool(server: TestServer, fields: Partial<School> = {}) {
	const now = server.clock.getNow()
	const today = getLocalDate(now, "Asia/Riyadh")
	const school: School = {
		id: randomUUID(),
		name: { en: "Al Nakheel School", ar: "مدرسة النخيل" },
		country: "SA",
		currency: "SAR",
		timeZone: "Asia/Riyadh",
		weekendDays: [5, 6],
		location: { latitude: 24.7136, longitude: 46.6753 },
		dismissalTime: "13:30",
		grades: ["4B", "5A"],
		subjects: [
			{ id: "maths", name: { en: "Maths", ar: "الرياضيات" } },
			{ id: "science", name: { en: "Science", ar: "العلوم" } },
		],
		terms: [
			{
				id: "term1",
				name: { en: "Term 1", ar: "الفصل الأول" },
				startDate: addDays(today, -180),
				endDate: addDays(today, -61),
			},
			{
				id: "term2",
				name: { en: "Term 2", ar: "الفصل الثاني" },
				startDate: addDays(today, -60),
				endDate: addDays(today, 60),
			},
		],
		defaultDailyLimitMinor: 5000,
		createdAt: now.toISOString(),
		...fields,
	}
	await server.setDocuments(schoolsCollection, [school])
	return school
}

/** Creates a profile and its Auth account, with a verified email and TEST_PASSWORD. */
export async function createTestAdult(
	server: TestServer,
	fields: Pick<User, "role" | "name"> & Partial<User>,
) {
	const id = randomUUID()
	const email = `${id}@example.com`
	const user = buildUser({
		id,
		email,
		phone: "+966501234567",
		locale: "en",
		createdAt: server.clock.getNow().toISOString(),
		...fields,
	})
	await Promise.all([
		server.auth.createUser({
			uid: id,
			email: user.email ?? email,
			password: TEST_PASSWORD,
			emailVerified: true,
		}),
		server.setDocuments(usersCollection, [user]),
	])
	return user
}

/** A teacher teaches grade 4B. No permissions means that the request is pending. */
export async function createTestStaff(
	server: TestServer,
	school: School,
	permissions: Permission[],
	fields: Partial<User> = {},
) {
	const grades = permissions.includes("teacher") ? ["4B"] : []
	return (await createTestAdult(server, {
		role: "staff",
		name: "Huda Mansour",
		schoolId: school.id,
		permissions,
		grades,
		...fields,
	})) as StaffUser
}

/** Adds a child, confirmed in grade 4B unless `fields` differ, with a profile to sign in as. */
export function createTestChild(
	server: TestServer,
	{ family, school }: { family: { id: string }; school: School },
	fields: Partial<Child> = {},
) {
	return server.database.runTransaction(async (transaction) => {
		const storedFamily = await transaction.get(familiesCollection, family.id)
		// Children sort by createdAt, which a stopped clock would make equal.
		const createdAt = new Date(transaction.now.getTime() + storedFamily.childIds.length).toISOString()
		const child = buildChild(school, {
			id: randomUUID(),
			familyId: family.id,
			name: "Layla Haddad",
			birthDate: "2017-05-14",
			grade: "4B",
			enrollmentStatus: "confirmed",
			createdAt,
			...fields,
		})
		const enrolledSchoolIds = child.enrollmentStatus === "confirmed" ? [school.id] : []

		transaction.set(childrenCollection, child)
		transaction.set(
			usersCollection,
			buildUser({
				id: child.id,
				role: "child",
				name: child.name,
				locale: "en",
				familyId: family.id,
				enrolledSchoolIds,
				createdAt,
			}),
		)
		transaction.update(familiesCollection, family.id, { childIds: [...storedFamily.childIds, child.id] })
		if (child.enrollmentStatus === "confirmed") transaction.set(studentsCollection, buildStudent(child))
		for (const adult of await Promise.all(
			getAdultIds(storedFamily).map((id) => transaction.get(usersCollection, id)),
		)) {
			transaction.update(usersCollection, adult.id, {
				enrolledSchoolIds: [...new Set([...adult.enrolledSchoolIds, ...enrolledSchoolIds])],
			})
		}
		return child
	})
}

/** Creates Sara Haddad's family with no children, and a guardian for each of `guardianNames`. */
export async function createEmptyTestFamily(server: TestServer, guardianNames: string[] = []) {
	const familyId = randomUUID()
	const [parent, ...guardians] = (await Promise.all([
		createTestAdult(server, { role: "parent", name: "Sara Haddad", familyId }),
		...guardianNames.map((name) => createTestAdult(server, { role: "guardian", name, familyId })),
	])) as [FamilyUser, ...FamilyUser[]]
	const family: Family = {
		id: familyId,
		ownerId: parent.id,
		ownerName: parent.name,
		guardianIds: guardians.map(({ id }) => id),
		childIds: [],
		subscriptionId: null,
		createdAt: parent.createdAt,
	}
	await server.setDocuments(familiesCollection, [family])
	return { family, parent, guardians }
}

/** Creates the parent Sara, the guardian Karim and the child Layla, at a new school unless one is given. */
export async function createTestFamily(
	server: TestServer,
	options: { school?: School; child?: Partial<Child> } = {},
) {
	const [school, { family, parent, guardians }] = await Promise.all([
		options.school ?? createTestSchool(server),
		createEmptyTestFamily(server, ["Karim Haddad"]),
	])
	const child = await createTestChild(server, { family, school }, options.child)
	return {
		school,
		family: { ...family, childIds: [child.id] },
		parent,
		guardian: guardians[0] as FamilyUser,
		child,
	}
}

export type TestFamily = Awaited<ReturnType<typeof createTestFamily>>
