import {
	addDays,
	getInstant,
	getLocalDate,
	type OperationInput,
	type OperationName,
	type OperationOutput,
} from "@najma/domain"
import { callAsUser, createLocalContext, type LocalContext } from "../emulators/localServer"
import { createFakeClock } from "../fakes/fakeClock"

export const SEED_TIME_ZONE = "Asia/Riyadh"

export type SeedContext = LocalContext & {
	/** Today's date at the seeded school. */
	today: string
	/** Sets the server's clock to `localTime` on the day `dayOffset` from today, but never past the real time. */
	setTime: (dayOffset: number, localTime: string) => void
	/** Runs a real handler as a user, one millisecond after the previous call. */
	callFunction: <Name extends OperationName>(
		caller: { id: string },
		name: Name,
		input: OperationInput<Name>,
	) => Promise<OperationOutput<Name>>
}

export function createSeedContext(): SeedContext {
	const clock = createFakeClock(new Date())
	const context = createLocalContext({ clock })
	const today = getLocalDate(new Date(), SEED_TIME_ZONE)

	return {
		...context,
		today,
		setTime(dayOffset, localTime) {
			const instant = getInstant(addDays(today, dayOffset), localTime, SEED_TIME_ZONE)
			clock.setTime(new Date(Math.min(instant.getTime(), Date.now())))
		},
		callFunction(caller, name, input) {
			clock.advanceTime(1)
			return callAsUser(context, caller.id, name, input)
		},
	}
}
