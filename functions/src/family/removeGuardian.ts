import type { HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { detachGuardian } from "./guardianMembership"

export function removeGuardian(
	{ guardianId }: HandlerInput<"removeGuardian">,
	context: FamilyContext,
): Promise<void> {
	return detachGuardian(context, context.caller.familyId, guardianId, "owner")
}
