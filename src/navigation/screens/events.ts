import { ClassesScreen } from "../../screens/events/ClassesScreen"
import { EditEventScreen } from "../../screens/events/EditEventScreen"
import { EditVirtualClassScreen } from "../../screens/events/EditVirtualClassScreen"
import { EventAttendeesScreen } from "../../screens/events/EventAttendeesScreen"
import { EventDetailScreen } from "../../screens/events/EventDetailScreen"
import { EventsScreen } from "../../screens/events/EventsScreen"
import { NewEventScreen } from "../../screens/events/NewEventScreen"
import { NewVirtualClassScreen } from "../../screens/events/NewVirtualClassScreen"
import { StaffClassesScreen } from "../../screens/events/StaffClassesScreen"
import { StaffEventsScreen } from "../../screens/events/StaffEventsScreen"
import { FAMILY_MEMBERS, TEACHING_STAFF } from "../accessGroups"
import type { ScreenDefinitions } from "../screenDefinition"

export const eventsScreens = {
	Classes: { component: ClassesScreen, access: FAMILY_MEMBERS, path: "classes" },
	Events: { component: EventsScreen, access: FAMILY_MEMBERS, path: "events" },
	EventDetail: { component: EventDetailScreen, access: FAMILY_MEMBERS, path: "events/:eventId" },
	StaffClasses: { component: StaffClassesScreen, access: TEACHING_STAFF, path: "classes" },
	NewVirtualClass: { component: NewVirtualClassScreen, access: TEACHING_STAFF },
	EditVirtualClass: { component: EditVirtualClassScreen, access: TEACHING_STAFF },
	StaffEvents: { component: StaffEventsScreen, access: ["admin"], path: "events" },
	EventAttendees: { component: EventAttendeesScreen, access: ["admin"], path: "events/:eventId" },
	NewEvent: { component: NewEventScreen, access: ["admin"] },
	EditEvent: { component: EditEventScreen, access: ["admin"] },
} satisfies ScreenDefinitions
