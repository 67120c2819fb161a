import type { NotificationKindDefinitions } from "../notifications/notification"

const FAMILY_ADULTS = ["parent", "guardian"] as const

export const academicsNotificationKinds = {
	attendanceRecorded: {
		illustration: "spiralCalendar",
		path: "academics/attendance",
		recipients: FAMILY_ADULTS,
	},
	behaviourPraised: { illustration: "clappingHands", path: "academics/behaviour", recipients: FAMILY_ADULTS },
	behaviourConcernRaised: { illustration: "memo", path: "academics/behaviour", recipients: FAMILY_ADULTS },
	markPosted: { illustration: "barChart", path: "academics/grades", recipients: FAMILY_ADULTS },
	absenceNoteSent: {
		illustration: "envelope",
		path: "attendance/:grade/:date",
		recipients: ["teacher", "admin"],
	},
} satisfies NotificationKindDefinitions
