import { type HandlerInput, queryStoreAccountByCard, type Student, studentsCollection } from "@najma/domain"
import type { StaffContext } from "../core/context"
import { getSchoolDocument } from "../core/guards"
import { requireUsableCard } from "./requireUsableCard"

export async function findCardHolder(
	{ cardNumber }: HandlerInput<"findCardHolder">,
	{ database, caller }: StaffContext,
): Promise<Student> {
	const [account = null] = await database.list(queryStoreAccountByCard(caller.schoolId, cardNumber))
	requireUsableCard(account, cardNumber)
	return getSchoolDocument(database, caller, studentsCollection, account.id)
}
