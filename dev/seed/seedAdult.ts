import type { MediaKind, SignUpRole } from "@najma/domain"
import { getSeedEmail, SEED_PASSWORD } from "./accounts"
import { type AvatarStyle, drawAvatar } from "./avatars"
import type { SeedContext } from "./seedContext"

const SEED_PHONE = "+966501234567"

/** Uploads a drawn portrait of `name` as `uploader`, and returns its URL. */
export async function uploadAvatar(
	context: SeedContext,
	uploader: { id: string },
	kind: MediaKind,
	{ name, ...style }: { name: string } & AvatarStyle,
): Promise<string> {
	const base64 = (await drawAvatar(name, style)).toString("base64")
	const { url } = await context.callFunction(uploader, "uploadMedia", { kind, base64 })
	return url
}

/** Signs an adult up, with a verified email and a photo. */
export async function seedAdult(
	context: SeedContext,
	{ id, name }: { id: string; name: string },
	style: AvatarStyle,
	role: SignUpRole,
): Promise<void> {
	await context.auth.createUser({
		uid: id,
		email: getSeedEmail(id),
		password: SEED_PASSWORD,
		emailVerified: true,
	})
	await context.callFunction({ id }, "createProfile", { role, name, phone: SEED_PHONE, locale: "en" })
	const photoUrl = await uploadAvatar(context, { id }, "profilePhoto", { name, ...style })
	await context.callFunction({ id }, "updateProfile", { name, phone: SEED_PHONE, photoUrl })
}
