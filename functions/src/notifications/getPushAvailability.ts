import type { HandlerInput, OperationOutput } from "@najma/domain"
import type { UserContext } from "../core/context"

export async function getPushAvailability(
	_input: HandlerInput<"getPushAvailability">,
	{ pushSender }: UserContext,
): Promise<OperationOutput<"getPushAvailability">> {
	return { isAvailable: pushSender.isAvailable }
}
