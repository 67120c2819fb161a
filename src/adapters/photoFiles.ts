import { Directory, File, Paths } from "expo-file-system"
import type { LocalFile } from "../services/mediaStore"

// Not the cache directory, which the system may empty while a photo waits in the outbox.
function getPhotoDirectory(): Directory {
	return new Directory(Paths.document, "photos")
}

// An update moves the app's directories on iOS, so only the name in a saved URI stays valid.
function getPhotoFile({ uri }: LocalFile): File {
	return new File(getPhotoDirectory(), Paths.basename(uri))
}

/** Moves a photo out of the cache directory. It then exists until `deletePhotosExcept` deletes it. */
export async function storePhoto(cachedPhoto: LocalFile): Promise<LocalFile> {
	getPhotoDirectory().create({ idempotent: true })
	const file = getPhotoFile(cachedPhoto)
	await new File(cachedPhoto.uri).move(file)
	return { uri: file.uri }
}

export function readPhotoBase64(photo: LocalFile): Promise<string> {
	return getPhotoFile(photo).base64()
}

export async function deletePhotosExcept(keptPhotos: LocalFile[]): Promise<void> {
	const directory = getPhotoDirectory()
	if (!directory.exists) return
	const keptNames = keptPhotos.map(({ uri }) => Paths.basename(uri))
	for (const file of directory.list()) {
		if (!keptNames.includes(file.name)) file.delete()
	}
}
