import { getClaims, type HandlerInput } from "@najma/domain"
import { getSessionUser } from "../core/authenticate"
import type { IdentityContext } from "../core/context"

/**
 * Copies the profile's role and membership into the custom claims. The app calls this whenever its token and
 * profile differ, so a handler that changes membership writes only the profile.
 */
export async function refreshClaims(
	_input: HandlerInput<"refreshClaims">,
	context: IdentityContext,
): Promise<void> {
	const user = await getSessionUser(context.database, context.identity)
	await context.auth.setCustomUserClaims(user.id, getClaims(user))
}
