import { type HandlerInput, pickupGroupsCollection } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getOwnOpenGroup } from "./pickupGuards"
import { issueHandoverCode } from "./pickupRecords"

export async function renewHandoverCode(
	{ groupId }: HandlerInput<"renewHandoverCode">,
	{ caller, database }: FamilyContext,
): Promise<void> {
	await database.runTransaction(async (transaction) => {
		const group = await getOwnOpenGroup(transaction, caller, groupId)
		// A retried call must not replace the code that the picker is already showing.
		if (!group.isCodeLocked) return
		issueHandoverCode(transaction, group)
		transaction.update(pickupGroupsCollection, groupId, { isCodeLocked: false })
	})
}
