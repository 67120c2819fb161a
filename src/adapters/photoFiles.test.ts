import { File, Paths } from "expo-file-system"
import { deletePhotosExcept, readPhotoBase64, storePhoto } from "./photoFiles"

function createStoredPhoto(name: string) {
	const cachedFile = new File(Paths.cache, name)
	cachedFile.write("photo")
	return storePhoto(cachedFile)
}

it("reads a photo whose URI names the app's directory before an update", async () => {
	await createStoredPhoto("proof.jpg")

	expect(await readPhotoBase64({ uri: "file:///previous/photos/proof.jpg" })).toBe("cGhvdG8=")
})

it("deletes every photo but the kept ones", async () => {
	const queuedPhoto = await createStoredPhoto("queued.jpg")
	const sentPhoto = await createStoredPhoto("sent.jpg")

	await deletePhotosExcept([queuedPhoto])

	expect([queuedPhoto, sentPhoto].map(({ uri }) => new File(uri).exists)).toEqual([true, false])
})
