import { AppError, type HandlerInput } from "@najma/domain"
import type { UserContext } from "../core/context"
import { deleteMedia, getOwnMedia } from "./mediaFiles"

export async function removeMedia({ url }: HandlerInput<"removeMedia">, context: UserContext): Promise<void> {
	const record = await getOwnMedia(context.database, context.caller.id, url)
	if (record.kind === "certificate") {
		throw new AppError(
			"permission-denied",
			`mediaId=${record.id}: only revoking a certificate deletes its files`,
		)
	}
	await deleteMedia(context, url)
}
