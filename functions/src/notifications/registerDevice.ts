import { devicesCollection, type HandlerInput } from "@najma/domain"
import type { UserContext } from "../core/context"
import { getSha256Hex } from "../core/getSha256Hex"

export async function registerDevice(
	registration: HandlerInput<"registerDevice">,
	{ caller, database }: UserContext,
): Promise<void> {
	// Keyed by token, so that a shared phone belongs only to the account that registered it last.
	const id = getSha256Hex(registration.token)
	await database.runTransaction((transaction) =>
		transaction.set(devicesCollection, {
			...registration,
			id,
			userId: caller.id,
			updatedAt: transaction.now.toISOString(),
		}),
	)
}
