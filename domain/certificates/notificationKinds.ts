import type { NotificationKindDefinitions } from "../notifications/notification"

const destination = {
	path: "certificates/:certificateId",
	recipients: ["parent", "guardian", "child"],
} as const

export const certificatesNotificationKinds = {
	certificateIssued: { ...destination, illustration: "sportsMedal" },
	reportIssued: { ...destination, illustration: "graduationCap" },
	achievementIssued: { ...destination, illustration: "trophy" },
} satisfies NotificationKindDefinitions
