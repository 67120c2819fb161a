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

const kindCases = Object.entries(notificationKinds).flatMap(([kind, { path, recipients }]) =>
	recipients.map((recipient: Access) => ({ kind, path, recipient })),
)
const screenCases = [
	...new Map(kindCases.map((kindCase) => [`${kindCase.recipient} ${kindCase.path}`, kindCase])).values(),
]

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

describe("the deep link of every notification kind", () => {
	it.each(screenCases)("opens $path for a $recipient", async ({ path, recipient }) => {
		const { user, childId } = await createRecipient(recipient)
		const link = buildStaleLink(path, childId)
		const { services } = await renderApp({ user })

		act(() => services.pushGateway.tapPush(link))

		expect(resolveDeepLink(link, getUserRouteTable(user))).not.toBeNull()
		await waitFor(() => expect(screen.queryAllByLabelText("Loading")).toHaveLength(0))
		expect(screen.queryAllByText("That didn’t load")).toHaveLength(0)
	})
})
