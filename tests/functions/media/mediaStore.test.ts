import { randomBytes } from "node:crypto"
import { MAX_FILE_BYTES } from "@najma/domain"
import { getFirestore } from "firebase-admin/firestore"
import { ONE_PIXEL_PNG_BASE64 } from "../../../dev/fakes/samplePhoto"
import { createFirestoreMediaStore } from "../../../functions/src/media/firestoreMediaStore"
import { connectAppServer, createTestServer } from "../../support/server"

describe("the Firestore media store", () => {
	const mediaStore = createFirestoreMediaStore(
		getFirestore(createTestServer().auth.app),
		"https://media.example",
	)

	it("returns a 5 MB file unchanged", async () => {
		const bytes = randomBytes(MAX_FILE_BYTES)

		const url = await mediaStore.upload(bytes, "certificate")

		expect((await mediaStore.read(url))?.equals(bytes)).toBe(true)
	})

	it("has no file after removal", async () => {
		const url = await mediaStore.upload(randomBytes(10), "childPhoto")

		await mediaStore.remove(url)

		expect(await mediaStore.read(url)).toBeNull()
	})
})

describe("serveMedia", () => {
	const { mediaStore } = connectAppServer()
	const photoBytes = Buffer.from(ONE_PIXEL_PNG_BASE64, "base64")

	it("serves a file with the type of its content", async () => {
		const response = await fetch(await mediaStore.upload(photoBytes, "childPhoto"))

		expect(response.headers.get("content-type")).toBe("image/png")
	})

	it("answers 404 for a removed file", async () => {
		const url = await mediaStore.upload(photoBytes, "childPhoto")
		await mediaStore.remove(url)

		expect((await fetch(url)).status).toBe(404)
	})
})
