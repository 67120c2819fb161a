import type { HandlerInput } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { issueJoinCode } from "./joinCodes"

export async function replaceJoinCode(
	_input: HandlerInput<"replaceJoinCode">,
	{ caller, database }: StaffContext,
): Promise<void> {
	await database.runTransaction((transaction) => issueJoinCode(transaction, caller.schoolId))
}
