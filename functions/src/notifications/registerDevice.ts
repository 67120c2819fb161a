import { createHash } from "node:crypto"
import { devicesCollection, type HandlerInput } from "@najma/domain"
import type { UserContext } from "../core/context"

export async function registerDevice(
	registration: HandlerInput<"registerDevice">,
	{ caller, database }: UserContext,
): Promise<void> {
	// Keyed by token, so that a shared phone belongs only to the account that registered it last.
	const id = createHash("sha256").update(registration.token).digest("hex")
	await database.runTransaction((transaction) =>
		transaction.set(devicesCollection, {
			...registration,
			id,
			userId: caller.id,
			updatedAt: transaction.now.toISOString(),
		}),
	)
}
