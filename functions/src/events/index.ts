import type { ServerArea } from "../core/area"
import { archiveEndedSlots } from "./archiveEndedSlots"
import { cancelEvent } from "./cancelEvent"
import { cancelEventRegistration } from "./cancelEventRegistration"
import { cancelVirtualClass } from "./cancelVirtualClass"
import { createEvent } from "./createEvent"
import { joinVirtualClass } from "./joinVirtualClass"
import { retryEventNotifications } from "./notificationJobs"
import { registerForEvent } from "./registerForEvent"
import { scheduleVirtualClass } from "./scheduleVirtualClass"
import { sendSlotReminders } from "./sendSlotReminders"
import { updateEvent } from "./updateEvent"
import { updateVirtualClass } from "./updateVirtualClass"

export const eventsArea: ServerArea<"events"> = {
	handlers: {
		scheduleVirtualClass,
		updateVirtualClass,
		cancelVirtualClass,
		joinVirtualClass,
		createEvent,
		updateEvent,
		cancelEvent,
		registerForEvent,
		cancelEventRegistration,
	},
	jobs: {
		sendSlotReminders: { schedule: "every 5 minutes", run: sendSlotReminders },
		retryEventNotifications: { schedule: "every 5 minutes", run: retryEventNotifications },
		archiveEndedSlots: { schedule: "every 15 minutes", run: archiveEndedSlots },
	},
}
