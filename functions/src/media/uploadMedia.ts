import { AppError, type HandlerInput, hasAccess, type OperationOutput } from "@najma/domain"
import type { UserContext } from "../core/context"
import { saveMedia } from "./mediaFiles"

export async function uploadMedia(
	{ kind, base64 }: HandlerInput<"uploadMedia">,
	context: UserContext,
): Promise<OperationOutput<"uploadMedia">> {
	const { caller } = context
	if (kind === "certificate" && !hasAccess(caller, ["teacher", "admin"])) {
		throw new AppError(
			"permission-denied",
			`userId=${caller.id}: kind "certificate" requires teacher or admin`,
		)
	}
	const url = await saveMedia(context, Buffer.from(base64, "base64"), {
		kind,
		ownerId: caller.id,
		familyId: caller.familyId,
	})
	return { url }
}
