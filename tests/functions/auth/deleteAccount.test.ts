import { randomInt, randomUUID } from "node:crypto"
import {
	familiesCollection,
	getThreadId,
	joinCodesCollection,
	MINUTE_MS,
	type User,
	usersCollection,
	walletTransactionsCollection,
} from "@najma/domain"
import { getFirestore } from "firebase-admin/firestore"
import { getIdentity } from "../../../dev/emulators/localServer"
import { runOperation } from "../../../functions/src/runOperation"
import {
	createEmptyTestFamily,
	createTestFamily,
	createTestSchool,
	createTestStaff,
} from "../../support/builders"
import {
	addTestChild,
	createBareAuthUser,
	createJoinableSchool,
	inviteTestGuardian,
	uploadTestPhoto,
} from "../../support/familyBuilders"
import { createTestServer, TEST_TODAY } from "../../support/server"
import { buildMoneyRequest, createFamilyWithOpenPayout } from "../../support/wallet"

const server = createTestServer()
const PROFILE = { name: "Sara Haddad", phone: "+966501234567", locale: "en" } as const

function deleteAccount(user: User, signInAgeMs = 0) {
	const { uid, claims } = getIdentity(user)
	const signInSeconds = (server.clock.getNow().getTime() - signInAgeMs) / 1000
	return runOperation(server, { uid, claims: { ...claims, auth_time: signInSeconds } }, "deleteAccount", {})
}

/** Searches every collection, so that one which a later feature adds is covered too. */
async function listPathsContaining(texts: string[]) {
	const collections = await getFirestore(server.auth.app).listCollections()
	const snapshots = await Promise.all(collections.map((collection) => collection.get()))
	return snapshots
		.flatMap(({ docs }) => docs)
		.filter((document) => texts.some((text) => JSON.stringify(document.data()).includes(text)))
		.map(({ ref }) => ref.path)
}

/** Creates a family with some history, whose every name and free text is the unique `marker`. */
async function createMarkedFamily() {
	const marker = `Name${randomInt(1e12)}`
	const phone = `+966${randomInt(1e10, 1e11)}`
	const [parent, { school, joinCode }] = await Promise.all([
		createBareAuthUser(server),
		createJoinableSchool(server),
	])
	const staff = await createTestStaff(server, school, ["admin", "teacher"])
	await server.callFunction(parent, "createProfile", { ...PROFILE, role: "parent", name: marker, phone })
	const photoUrl = await uploadTestPhoto(server, parent, "childPhoto")
	const { childId } = await addTestChild(server, parent, { joinCode, name: marker, photoUrl })
	await server.callFunction(staff, "confirmEnrollment", { childId })

	const scope = { requestId: randomUUID(), schoolId: school.id, childId, childIds: [childId] }
	const threadId = getThreadId({ childId, adultId: parent.id, teacherId: staff.id })
	await inviteTestGuardian(server, parent, `aunt.${parent.email}`)
	await server.callFunction(staff, "recordCashDeposit", { ...scope, amountMinor: 5000 })
	await server.callFunction(parent, "transferToChild", { ...scope, amountMinor: 2000, note: marker })
	await server.callFunction(parent, "createTask", {
		...scope,
		title: marker,
		dueDate: TEST_TODAY,
		reward: { type: "none" },
	})
	await server.callFunction(parent, "createGift", {
		...scope,
		name: marker,
		illustration: "bicycle",
		starCost: 5,
	})
	await server.callFunction(parent, "sendMessage", { ...scope, threadId, text: marker })
	await server.callFunction(parent, "startPickup", scope)
	await server.callFunction(staff, "addBehaviourNotes", {
		...scope,
		grade: "4B",
		kind: "positive",
		presetId: null,
		text: marker,
	})

	return {
		parent: await server.database.get(usersCollection, parent.id),
		personalTexts: [marker, phone, parent.email, photoUrl],
		fileUrls: [
			photoUrl,
			await uploadTestPhoto(server, parent, "profilePhoto"),
			await uploadTestPhoto(server, { id: childId }, "taskProof"),
		],
	}
}

describe("deleteAccount for a parent", () => {
	it("refuses a sign-in older than 5 minutes", async () => {
		const { parent } = await createEmptyTestFamily(server)

		await expect(deleteAccount(parent, 6 * MINUTE_MS)).rejects.toMatchObject({
			code: "recent-sign-in-required",
		})
	})

	it("refuses while a payout is not collected", async () => {
		const { parent } = await createFamilyWithOpenPayout(server)

		await expect(deleteAccount(parent)).rejects.toMatchObject({ code: "payout-not-collected" })
	})

	it("refuses while a card payment is pending", async () => {
		const { parent, child } = await createTestFamily(server)
		const { topUpId } = await server.callFunction(parent, "startTopUp", buildMoneyRequest(child, 5000))
		server.paymentVerifier.setResult(topUpId, { status: "pending" })
		await server.callFunction(parent, "confirmTopUp", { topUpId })

		await expect(deleteAccount(parent)).rejects.toMatchObject({ code: "top-up-not-settled" })
	})

	it("deletes the Auth user", async () => {
		const { parent } = await createEmptyTestFamily(server)

		await deleteAccount(parent)

		await expect(server.auth.getUser(parent.id)).rejects.toMatchObject({ code: "auth/user-not-found" })
	})

	it("leaves no document with the family's names, contact details or photo", async () => {
		const { parent, personalTexts } = await createMarkedFamily()
		expect(await listPathsContaining(personalTexts)).toContain(`users/${parent.id}`)

		await deleteAccount(parent)

		expect(await listPathsContaining(personalTexts)).toEqual([])
	})

	it("deletes the family's files", async () => {
		const { parent, fileUrls } = await createMarkedFamily()

		await deleteAccount(parent)

		expect(await Promise.all(fileUrls.map(server.mediaStore.read))).toEqual([null, null, null])
	})

	it("keeps the ledger entry of money paid in", async () => {
		const { parent } = await createMarkedFamily()

		await deleteAccount(parent)

		expect(await server.listWhere(walletTransactionsCollection, "familyId", parent.familyId)).toContainEqual(
			expect.objectContaining({ type: "topup", amountMinor: 5000 }),
		)
	})

	it("leaves a guardian with an account of their own", async () => {
		const { parent, guardian } = await createTestFamily(server)

		await deleteAccount(parent)

		expect(await server.database.get(usersCollection, guardian.id)).toMatchObject({
			role: "parent",
			familyId: `${guardian.id}_family`,
		})
	})

	it("keeps a guardian's photo", async () => {
		const { parent, guardian } = await createTestFamily(server)
		const photoUrl = await uploadTestPhoto(server, guardian, "profilePhoto")

		await deleteAccount(parent)

		expect(await server.mediaStore.read(photoUrl)).not.toBeNull()
	})
})

describe("deleteAccount for a guardian", () => {
	it("keeps the family's children", async () => {
		const { family, guardian, child } = await createTestFamily(server)

		await deleteAccount(guardian)

		expect(await server.database.get(familiesCollection, family.id)).toMatchObject({
			guardianIds: [],
			childIds: [child.id],
		})
	})
})

describe("deleteAccount for an administrator", () => {
	it("refuses the last administrator of a school with other staff", async () => {
		const school = await createTestSchool(server)
		const admin = await createTestStaff(server, school, ["admin"])
		await createTestStaff(server, school, ["teacher"])

		await expect(deleteAccount(admin)).rejects.toMatchObject({ code: "last-admin" })
	})

	it("refuses the last administrator of a school with a student", async () => {
		const { school } = await createTestFamily(server)
		const admin = await createTestStaff(server, school, ["admin"])

		await expect(deleteAccount(admin)).rejects.toMatchObject({ code: "last-admin" })
	})

	it("refuses the last administrator of a school with a payout request", async () => {
		const { school } = await createFamilyWithOpenPayout(server)
		const admin = await createTestStaff(server, school, ["admin"])

		await expect(deleteAccount(admin)).rejects.toMatchObject({ code: "last-admin" })
	})

	it("deletes the join code of a school with no other member", async () => {
		const { school } = await createJoinableSchool(server)

		await deleteAccount(await createTestStaff(server, school, ["admin"]))

		expect(await server.database.find(joinCodesCollection, school.id)).toBeNull()
	})

	it("keeps one of two administrators who leave at once", async () => {
		const school = await createTestSchool(server)
		const admins = await Promise.all([
			createTestStaff(server, school, ["admin"]),
			createTestStaff(server, school, ["admin"]),
		])
		await createTestStaff(server, school, ["teacher"])

		await Promise.allSettled(admins.map((admin) => deleteAccount(admin)))

		expect(await server.listWhere(usersCollection, "schoolId", school.id)).toHaveLength(2)
	})
})
