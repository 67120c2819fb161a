import { type Child, getSlotPhase, queryFamilyRegistrations, type SchoolEvent } from "@najma/domain"
import { useChildren } from "../family/useChildren"
import { useFamilyUser } from "../useCurrentUser"
import { combineResults, type LiveResult, mapResult, useLiveQuery } from "../useLiveQuery"
import { useNow } from "../useNow"

type EventAttendance = {
	isRegistrationOpen: boolean
	registeredChildren: Child[]
	/** The children whom the user can still register. A child can register nobody. */
	registrableChildren: Child[]
}

export function useEventAttendance(event: SchoolEvent): LiveResult<EventAttendance> {
	const user = useFamilyUser()
	const isChild = user.role === "child"
	const isRegistrationOpen = getSlotPhase(event, useNow()) === "upcoming"
	const result = combineResults({
		children: useChildren(),
		registrations: useLiveQuery(queryFamilyRegistrations(event.id, user.familyId, isChild ? user.id : null)),
	})

	return mapResult(result, ({ children, registrations }) => {
		const registeredIds = registrations.map(({ childId }) => childId)
		const unregisteredChildren = children.filter(
			({ id, schoolId, enrollmentStatus }) =>
				schoolId === event.schoolId && enrollmentStatus === "confirmed" && !registeredIds.includes(id),
		)
		return {
			isRegistrationOpen,
			registeredChildren: children.filter(({ id }) => registeredIds.includes(id)),
			registrableChildren: isRegistrationOpen && !isChild ? unregisteredChildren : [],
		}
	})
}
