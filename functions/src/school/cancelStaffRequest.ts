import { AppError, type HandlerInput, usersCollection } from "@najma/domain"
import type { UserContext } from "../core/context"

export async function cancelStaffRequest(
	_input: HandlerInput<"cancelStaffRequest">,
	{ caller, database }: UserContext,
): Promise<void> {
	await database.runTransaction(async (transaction) => {
		const { permissions } = await transaction.get(usersCollection, caller.id)
		if (permissions.length > 0) throw new AppError("already-at-school", `userId=${caller.id} is approved`)
		transaction.update(usersCollection, caller.id, { schoolId: null })
	})
}
