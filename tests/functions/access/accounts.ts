// Every account is created through the handlers that the app calls.
import { randomUUID } from "node:crypto"
import { joinCodesCollection, type Permission, type User, usersCollection } from "@najma/domain"
import { addTestChild, createBareAuthUser, inviteTestGuardian } from "../../support/familyBuilders"
import type { TestServer } from "../../support/server"

export const CONTACT_DETAILS = { name: "Sara Haddad", phone: "+966501234567" }

function getProfile(server: TestServer, { id }: { id: string }) {
	return server.database.get(usersCollection, id)
}

async function signUpAdult(server: TestServer, role: "parent" | "staff") {
	const account = await createBareAuthUser(server)
	await server.callFunction(account, "createProfile", { ...CONTACT_DETAILS, role, locale: "en" })
	return getProfile(server, account)
}

function buildSchoolSettings(subjectId: string, termId: string) {
	return {
		name: { en: "Al Nakheel School", ar: "مدرسة النخيل" },
		timeZone: "Asia/Riyadh",
		weekendDays: [5, 6],
		location: { latitude: 24.7136, longitude: 46.6753 },
		dismissalTime: "13:30",
		grades: ["4B", "5A"],
		subjects: [{ id: subjectId, name: { en: "Maths", ar: "الرياضيات" } }],
		terms: [
			{
				id: termId,
				name: { en: "Term 2", ar: "الفصل الثاني" },
				startDate: "2027-01-16",
				endDate: "2027-06-30",
			},
		],
	}
}

async function registerSchool(server: TestServer) {
	const [subjectId, termId] = [randomUUID(), randomUUID()]
	const settings = buildSchoolSettings(subjectId, termId)
	const registrant = await signUpAdult(server, "staff")
	await server.callFunction(registrant, "registerSchool", {
		...settings,
		requestId: "school",
		country: "SA",
		currency: "SAR",
	})
	const admin = await getProfile(server, registrant)
	const schoolId = String(admin.schoolId)
	const { code: joinCode } = await server.database.get(joinCodesCollection, schoolId)
	return { admin, schoolId, joinCode, settings, subjectId, termId }
}

type RegisteredSchool = Awaited<ReturnType<typeof registerSchool>>

/** With a null `permission`, the request stays pending. */
async function addStaff(
	server: TestServer,
	{ admin, joinCode }: RegisteredSchool,
	permission: Permission | null,
	grade = "4B",
) {
	const member = await signUpAdult(server, "staff")
	await server.callFunction(member, "requestStaffAccess", { joinCode })
	if (permission) {
		await server.callFunction(admin, "setStaffAccess", {
			userId: member.id,
			permissions: [permission],
			grades: [grade],
		})
	}
	return getProfile(server, member)
}

async function enrollChild(server: TestServer, { admin, joinCode }: RegisteredSchool, parent: User) {
	const { childId } = await addTestChild(server, parent, { joinCode })
	await server.callFunction(admin, "confirmEnrollment", { childId })
	// A child's first sign-in creates this Auth user.
	await server.auth.createUser({ uid: childId })
	return getProfile(server, { id: childId })
}

async function addFamily(server: TestServer, school: RegisteredSchool) {
	const [parent, invitee] = await Promise.all([signUpAdult(server, "parent"), signUpAdult(server, "parent")])
	const child = await enrollChild(server, school, parent)
	const { code } = await inviteTestGuardian(server, parent, invitee.email)
	await server.callFunction(invitee, "acceptInvitation", { code })
	return { parent, guardian: await getProfile(server, invitee), child }
}

export async function createSchoolWithMembers(server: TestServer) {
	const school = await registerSchool(server)
	const membersByRole = {
		admin: school.admin,
		teacher: await addStaff(server, school, "teacher"),
		clerk: await addStaff(server, school, "clerk"),
		librarian: await addStaff(server, school, "librarian"),
		officer: await addStaff(server, school, "dismissal"),
		pendingStaff: await addStaff(server, school, null),
		newStaff: await signUpAdult(server, "staff"),
		...(await addFamily(server, school)),
	}
	return { school, membersByRole }
}

type MembersByRole = Awaited<ReturnType<typeof createSchoolWithMembers>>["membersByRole"]
export type RoleName = keyof MembersByRole

/** Creates the family and school whose ids the table sends, and the outsiders who must not be able to use them. */
export async function createAccounts(server: TestServer, otherSchoolMembers: MembersByRole) {
	const { school, membersByRole } = await createSchoolWithMembers(server)
	const sibling = await enrollChild(server, school, membersByRole.parent)
	return {
		...school,
		...membersByRole,
		familyId: String(membersByRole.parent.familyId),
		childId: membersByRole.child.id,
		siblingId: sibling.id,
		childlessParent: await signUpAdult(server, "parent"),
		outsiders: {
			otherSchool: otherSchoolMembers,
			/** Their child is in the same school and grade. */
			otherFamily: await addFamily(server, school),
			otherGrade: { teacher: await addStaff(server, school, "teacher", "5A") },
			sibling: { child: sibling },
		},
	}
}

export type Accounts = Awaited<ReturnType<typeof createAccounts>>
