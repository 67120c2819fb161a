import { usersCollection } from "@najma/domain"
import { act, screen, waitFor } from "@testing-library/react-native"
import { signOut } from "firebase/auth"
import { createAccountStorage } from "../../src/services/accountStorage"
import { loadOutbox } from "../../src/stores/outbox"
import { createTestFamily } from "../support/builders"
import { renderApp } from "../support/renderApp"
import { connectAppServer } from "../support/server"

const server = connectAppServer()

describe("a photo in the outbox", () => {
	async function renderWithQueuedPhoto() {
		const { parent } = await createTestFamily(server)
		const outbox = await loadOutbox(createAccountStorage(parent.id), server.clock.getNow)
		await outbox.enqueueItem({
			id: "photo",
			operation: "removeMedia",
			input: { url: "" },
			upload: { uri: "file:///proof.jpg", kind: "taskProof", urlField: "url" },
		})
		const deletePhotosExcept = jest.fn().mockResolvedValue(undefined)
		const { services } = await renderApp({
			user: parent,
			prepareServices: ({ photoPicker }) => Object.assign(photoPicker, { deletePhotosExcept }),
		})
		return { auth: services.auth, deletePhotosExcept }
	}

	it("is kept at launch", async () => {
		const { deletePhotosExcept } = await renderWithQueuedPhoto()

		expect(deletePhotosExcept.mock.calls).toMatchObject([[[{ uri: "file:///proof.jpg" }]]])
	})

	it("is deleted at sign-out", async () => {
		const { auth, deletePhotosExcept } = await renderWithQueuedPhoto()

		await act(() => signOut(auth))

		await waitFor(() => expect(deletePhotosExcept).toHaveBeenLastCalledWith([]))
	})
})

it("restarts a failed listener when the profile changes", async () => {
	const { parent } = await createTestFamily(server)
	const { services } = await renderApp({
		user: parent,
		path: "announcements",
		prepareServices: ({ networkMonitor }) => networkMonitor.setReadFault("error"),
	})
	await screen.findByText("That didn’t load")
	services.networkMonitor.setReadFault(null)

	await services.backend.updateDocument(usersCollection, parent.id, { currency: "EUR" })

	expect(await screen.findByText("No announcements yet")).toBeOnTheScreen()
})
