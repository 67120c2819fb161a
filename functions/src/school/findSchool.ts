import type { HandlerInput, OperationOutput } from "@najma/domain"
import type { UserContext } from "../core/context"
import { getSchoolByJoinCode } from "./joinCodes"

export async function findSchool(
	{ joinCode }: HandlerInput<"findSchool">,
	context: UserContext,
): Promise<OperationOutput<"findSchool">> {
	const { id, name, grades } = await getSchoolByJoinCode(context, joinCode)
	return { id, name, grades }
}
