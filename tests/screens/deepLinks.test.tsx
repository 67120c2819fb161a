import {
	type Access,
	buildDeepLink,
	notificationKinds,
	permissionSchema,
	usersCollection,
} from "@najma/domain"
import { act, screen, waitFor } from "@testing-library/react-native"
import { resolveDeepLink } from "../../src/navigation/deepLinks"
import { getUserRouteTable } from "../../src/navigation/routeTable"
import { createTestFamily, createTestStaff } from "../support/builders"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"

const server = connectAppServer()

const kinds: { path: string; recipients: readonly Access[] }[] = Object.values(notificationKinds)
const allRecipients = [...new Set(kinds.flatMap(({ recipients }) => recipients))]

function listPaths(recipient: Access) {
	return [
		...new Set(kinds.filter(({ recipients }) => recipients.includes(recipient)).map(({ path }) => path)),
	]
}

async function createRecipient(recipient: Access) {
	const fixture = await createTestFamily(server)
	const isFamilyRole = recipient === "parent" || recipient === "guardian" || recipient === "child"
	const { id } = isFamilyRole
		? fixture[recipient]
		: await createTestStaff(server, fixture.school, [permissionSchema.catch("clerk").parse(recipient)])
	return { user: await server.database.get(usersCollection, id), childId: fixture.child.id }
}

/** Every parameter but the child and grade names a record that does not exist. */
function buildStaleLink(path: string, childId: string) {
	const params = Object.fromEntries([...path.matchAll(/:(\w+)/g)].map(([, name]) => [name, "deleted"]))
	return buildDeepLink(path, { ...params, childId, grade: "4B" }, childId)
}

describe.each(allRecipients)("each notification link for recipient %s", (recipient) => {
	it("resolves to a screen of that role", async () => {
		const { user, childId } = await createRecipient(recipient)

		const unresolvedPaths = listPaths(recipient).filter(
			(path) => !resolveDeepLink(buildStaleLink(path, childId), getUserRouteTable(user)),
		)

		expect(unresolvedPaths).toEqual([])
	})

	it("loads without an error after its record is deleted", async () => {
		const { user, childId } = await createRecipient(recipient)
		const { services } = await renderApp({ user })
		const failedPaths: string[] = []

		for (const path of listPaths(recipient)) {
			act(() => services.pushGateway.tapPush(buildStaleLink(path, childId)))
			await waitFor(() => expect(screen.queryAllByLabelText("Loading").length).toBe(0))
			if (screen.queryAllByText("That didn’t load").length > 0) failedPaths.push(path)
		}

		expect(failedPaths).toEqual([])
	})
})
