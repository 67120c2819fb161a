import { randomUUID } from "node:crypto"
import { type Child, handoverCodesCollection, type School } from "@najma/domain"
import { createTestChild, createTestFamily, createTestStaff } from "./builders"
import type { TestServer } from "./server"

/** Creates the test family with a second child, Omar, and a dismissal officer at their school. */
export async function createPickupFamily(server: TestServer, school?: School) {
	const fixture = await createTestFamily(server, { school })
	const [sibling, officer] = await Promise.all([
		createTestChild(server, fixture, { name: "Omar Haddad", grade: "5A" }),
		createTestStaff(server, fixture.school, ["dismissal"], { name: "Khalid Al Harbi" }),
	])
	return { ...fixture, sibling, officer }
}

/** Starts a pickup. `handover` is the input with which `confirmHandover` succeeds. */
export async function startTestPickup(
	server: TestServer,
	picker: { id: string },
	children: [Child, ...Child[]],
) {
	const [{ schoolId, familyId }] = children
	const childIds = children.map(({ id }) => id)
	const { groupId } = await server.callFunction(picker, "startPickup", {
		requestId: randomUUID(),
		schoolId,
		childIds,
	})
	const { handoverCode } = await server.database.get(handoverCodesCollection, groupId)
	const wrongCode = handoverCode === "000000" ? "111111" : "000000"
	return { groupId, wrongCode, handover: { groupId, familyId, childIds, handoverCode } }
}

/** Creates the pickup family, with one of its adults on the way to collect Layla. */
export async function createActivePickup(server: TestServer, pickerRole: "parent" | "guardian" = "parent") {
	const fixture = await createPickupFamily(server)
	return { ...fixture, ...(await startTestPickup(server, fixture[pickerRole], [fixture.child])) }
}

/** Submits a wrong code `attemptCount` times, and returns the error of each attempt. */
export async function submitWrongCodes(
	server: TestServer,
	{ officer, handover, wrongCode }: Awaited<ReturnType<typeof createActivePickup>>,
	attemptCount: number,
) {
	const errors: unknown[] = []
	while (errors.length < attemptCount) {
		errors.push(
			await server
				.callFunction(officer, "confirmHandover", { ...handover, handoverCode: wrongCode })
				.catch((error: unknown) => error),
		)
	}
	return errors
}
