import type { HandlerInput, OperationOutput } from "@najma/domain"
import type { UserContext } from "../core/context"
import { saveMedia } from "./mediaFiles"

export async function uploadMedia(
	{ kind, base64 }: HandlerInput<"uploadMedia">,
	context: UserContext,
): Promise<OperationOutput<"uploadMedia">> {
	const { caller } = context

	const url = await saveMedia(context, Buffer.from(base64, "base64"), {
		kind,
		ownerId: caller.id,
		familyId: caller.familyId,
	})
	return { url }
}
