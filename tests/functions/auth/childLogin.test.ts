import { randomUUID } from "node:crypto"
import type { Socket } from "node:net"
import {
	DAY_MS,
	devicesCollection,
	HOUR_MS,
	loginCodesCollection,
	MINUTE_MS,
	usersCollection,
} from "@najma/domain"
import { getIdentity } from "../../../dev/emulators/localServer"
import { getClientAddress, signInChild } from "../../../functions/src/auth/childLogin"
import { deleteExpiredCodes } from "../../../functions/src/auth/deleteExpiredCodes"
import { runOperation } from "../../../functions/src/runOperation"
import { createTestFamily } from "../../support/builders"
import { createTestServer } from "../../support/server"

const server = createTestServer()
// Issued codes are numeric, so this one is well formed and never valid.
const WRONG_CODE = "XXXXXX"

// Every wrong code raises one project-wide counter. Advancing a day expires the previous test's failures.
beforeEach(() => server.clock.advanceTime(DAY_MS))

async function createFamilyWithCode() {
	const fixture = await createTestFamily(server)
	const { loginCode } = await server.callFunction(fixture.parent, "issueLoginCode", {
		childId: fixture.child.id,
	})
	return { ...fixture, loginCode }
}

function submitCode(code: string, options: { address?: string; requestId?: string } = {}) {
	const { address = randomUUID(), requestId = randomUUID() } = options
	return signInChild(server, address, { code, requestId })
}

async function submitWrongCodes(count: number, address?: string) {
	for (let index = 0; index < count; index += 1) {
		await expect(submitCode(WRONG_CODE, { address })).rejects.toMatchObject({ code: "wrong-login-code" })
	}
}

function decodeToken(token: string | null) {
	return JSON.parse(Buffer.from(token!.split(".")[1]!, "base64url").toString())
}

describe("issueLoginCode", () => {
	it("returns six digits", async () => {
		const { loginCode } = await createFamilyWithCode()

		expect(loginCode).toMatch(/^\d{6}$/)
	})

	it("invalidates the child's previous code", async () => {
		const { parent, child, loginCode } = await createFamilyWithCode()

		await server.callFunction(parent, "issueLoginCode", { childId: child.id })

		await expect(submitCode(loginCode)).rejects.toMatchObject({ code: "wrong-login-code" })
	})
})

describe("childLogin", () => {
	it("returns a token with the child's id and claims", async () => {
		const { family, child, loginCode } = await createFamilyWithCode()

		const { token } = await submitCode(loginCode)

		expect(decodeToken(token)).toMatchObject({
			uid: child.id,
			claims: { role: "child", familyId: family.id, sessionVersion: 0 },
		})
	})

	it("notifies the owner once when a request is retried", async () => {
		const { parent, loginCode } = await createFamilyWithCode()
		await submitCode(loginCode, { requestId: "phone" })

		await submitCode(loginCode, { requestId: "phone" })

		expect(await server.listNotifications(parent)).toMatchObject([{ title: { en: "Layla signed in" } }])
	})

	it("signs in only one of two phones that send a code at once", async () => {
		const { loginCode } = await createFamilyWithCode()

		const results = await Promise.allSettled([submitCode(loginCode), submitCode(loginCode)])

		expect(results.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"])
	})

	it("refuses a code after 10 minutes", async () => {
		const { loginCode } = await createFamilyWithCode()
		server.clock.advanceTime(10 * MINUTE_MS)

		await expect(submitCode(loginCode)).rejects.toMatchObject({ code: "wrong-login-code" })
	})
})

describe("the limit per client address", () => {
	it("rate-limits the eleventh wrong code", async () => {
		await submitWrongCodes(10, "home")

		await expect(submitCode(WRONG_CODE, { address: "home" })).rejects.toMatchObject({
			code: "too-many-attempts",
		})
	})

	it("refuses even a valid code from a limited address", async () => {
		const { loginCode } = await createFamilyWithCode()
		await submitWrongCodes(10, "home")

		await expect(submitCode(loginCode, { address: "home" })).rejects.toMatchObject({
			code: "too-many-attempts",
		})
	})

	it("leaves other addresses unlimited", async () => {
		const { loginCode } = await createFamilyWithCode()
		await submitWrongCodes(10, "home")

		expect(await submitCode(loginCode, { address: "school" })).toEqual({ token: expect.any(String) })
	})

	it("ends after 15 minutes", async () => {
		await submitWrongCodes(10, "home")
		server.clock.advanceTime(15 * MINUTE_MS)
		const { loginCode } = await createFamilyWithCode()

		expect(await submitCode(loginCode, { address: "home" })).toEqual({ token: expect.any(String) })
	})

	it("keys on the last X-Forwarded-For entry", () => {
		const headers = { "x-forwarded-for": "192.0.2.1, 203.0.113.7" }

		expect(getClientAddress({ headers, socket: {} as Socket })).toBe("203.0.113.7")
	})
})

describe("the project-wide limit", () => {
	async function createAwaitingLogin() {
		const fixture = await createFamilyWithCode()
		await submitWrongCodes(51)
		await submitCode(fixture.loginCode, { requestId: "phone" })
		return fixture
	}

	it("needs no approval at 50 wrong codes", async () => {
		const { loginCode } = await createFamilyWithCode()
		await submitWrongCodes(50)

		expect(await submitCode(loginCode)).toEqual({ token: expect.any(String) })
	})

	it("asks the owner after 51 wrong codes", async () => {
		const { parent } = await createAwaitingLogin()

		expect(await server.listNotifications(parent)).toMatchObject([{ title: { en: "Is Layla signing in?" } }])
	})

	it("gives no token until the owner decides", async () => {
		const { loginCode } = await createAwaitingLogin()

		expect(await submitCode(loginCode, { requestId: "phone" })).toEqual({ token: null })
	})

	it("gives a token to the phone that the owner allowed", async () => {
		const { parent, child, loginCode } = await createAwaitingLogin()

		await server.callFunction(parent, "decideChildLogin", { childId: child.id, isAllowed: true })

		expect(await submitCode(loginCode, { requestId: "phone" })).toEqual({ token: expect.any(String) })
	})

	it("invalidates the code when the owner refuses", async () => {
		const { parent, child, loginCode } = await createAwaitingLogin()

		await server.callFunction(parent, "decideChildLogin", { childId: child.id, isAllowed: false })

		await expect(submitCode(loginCode, { requestId: "phone" })).rejects.toMatchObject({
			code: "wrong-login-code",
		})
	})

	it("ends after an hour", async () => {
		await submitWrongCodes(51)
		server.clock.advanceTime(HOUR_MS)
		const { loginCode } = await createFamilyWithCode()

		expect(await submitCode(loginCode)).toEqual({ token: expect.any(String) })
	})
})

describe("revokeChildSessions", () => {
	it("invalidates the child's existing token", async () => {
		const { parent, child } = await createTestFamily(server)
		const oldIdentity = getIdentity(await server.database.get(usersCollection, child.id))

		await server.callFunction(parent, "revokeChildSessions", { childId: child.id })

		await expect(runOperation(server, oldIdentity, "refreshClaims", {})).rejects.toMatchObject({
			code: "unauthenticated",
		})
	})

	it("unregisters the child's phones from push", async () => {
		const { parent, child } = await createTestFamily(server)
		await server.callFunction(child, "registerDevice", { token: child.id, platform: "ios" })

		await server.callFunction(parent, "revokeChildSessions", { childId: child.id })

		expect(await server.listWhere(devicesCollection, "userId", child.id)).toEqual([])
	})

	it("stops a signed-out phone from repeating its request", async () => {
		const { parent, child, loginCode } = await createFamilyWithCode()
		await submitCode(loginCode, { requestId: "phone" })

		await server.callFunction(parent, "revokeChildSessions", { childId: child.id })

		await expect(submitCode(loginCode, { requestId: "phone" })).rejects.toMatchObject({
			code: "wrong-login-code",
		})
	})
})

describe("deleteExpiredCodes", () => {
	it.each([
		[9, 1],
		[10, 0],
	])("after %i minutes leaves %i codes", async (minuteCount, expectedCount) => {
		const { child } = await createFamilyWithCode()
		server.clock.advanceTime(minuteCount * MINUTE_MS)

		await deleteExpiredCodes(server)

		expect(await server.listWhere(loginCodesCollection, "id", child.id)).toHaveLength(expectedCount)
	})
})
