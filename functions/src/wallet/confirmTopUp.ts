import { type HandlerInput, type OperationOutput, topUpsCollection } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { getFamilyDocument } from "../core/guards"
import { settleTopUp } from "./settleTopUp"

export async function confirmTopUp(
	{ topUpId }: HandlerInput<"confirmTopUp">,
	context: FamilyContext,
): Promise<OperationOutput<"confirmTopUp">> {
	await getFamilyDocument(context.database, context.caller, topUpsCollection, topUpId)
	return { status: await settleTopUp(context, topUpId) }
}
