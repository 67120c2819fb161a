import { eventsCollection, type School, type SchoolEvent } from "@najma/domain"
import { useSchool } from "../school/useSchool"
import { combineResults, type LiveResult, useLiveDocument } from "../useLiveQuery"

export type EventWithSchool = { event: SchoolEvent; school: School }

export function useEventWithSchool(eventId: string): LiveResult<EventWithSchool> {
	const event = useLiveDocument(eventsCollection, eventId)
	const school = useSchool(event.data?.schoolId ?? null)
	return combineResults<EventWithSchool>({ event, school })
}
