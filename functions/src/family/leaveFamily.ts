import type { HandlerInput } from "@najma/domain"
import type { FamilyContext } from "../core/context"
import { detachGuardian } from "./guardianMembership"

export function leaveFamily(_input: HandlerInput<"leaveFamily">, context: FamilyContext): Promise<void> {
	return detachGuardian(context, context.caller.familyId, context.caller.id, "guardian")
}
