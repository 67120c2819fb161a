import { AppError, hasErrorCode, type MediaKind } from "@najma/domain"
import { useState } from "react"
import * as z from "zod"
import { useServices } from "../useServices"

/** The value of a PhotoField: a stored photo's URL, a picked file's local URI, or null. */
export const photoUriSchema = z.string().nullable()

/** Returns a function that resolves a PhotoField's value to a stored URL. Each picked file is uploaded once. */
export function usePhotoUpload(
	kind: MediaKind,
	storedUrl: string | null,
): (photoUri: string | null) => Promise<string | null> {
	const { mediaStore } = useServices()
	const [urlsByUri] = useState(() => new Map<string, string>())

	return async (uri) => {
		if (uri === null || uri === storedUrl) return uri
		try {
			const url = urlsByUri.get(uri) ?? (await mediaStore.upload({ uri }, kind))
			urlsByUri.set(uri, url)
			return url
		} catch (error) {
			throw hasErrorCode(error, "network") ? new AppError("photo-upload-failed", error.message) : error
		}
	}
}
