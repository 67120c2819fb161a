import { AppError, type HandlerInput, type OperationOutput, requireUploadableSize } from "@najma/domain"
import type { UserContext } from "../core/context"
import { chargeUploadQuota } from "./chargeUploadQuota"
import { getContentType } from "./contentType"
import { saveMedia } from "./mediaFiles"

export async function uploadMedia(
	{ kind, base64 }: HandlerInput<"uploadMedia">,
	context: UserContext,
): Promise<OperationOutput<"uploadMedia">> {
	const { caller } = context
	const bytes = Buffer.from(base64, "base64")
	requireUploadableSize(bytes.length)
	const contentType = getContentType(bytes)
	if (!contentType?.startsWith("image/")) {
		throw new AppError("not-an-image", `kind=${kind}: expected JPEG or PNG content, got ${contentType}`)
	}

	await chargeUploadQuota(context, bytes.length)
	return { url: await saveMedia(context, bytes, { kind, ownerId: caller.id, familyId: caller.familyId }) }
}
