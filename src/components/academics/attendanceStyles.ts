import type { AttendanceStatus } from "@najma/domain"
import type { Tone } from "../../helpers/theme"
import type { IconName } from "../ui/Icon"

type StatusStyle = { tone: Tone; icon: IconName }

const STYLES_BY_STATUS: Record<AttendanceStatus, StatusStyle> = {
	present: { tone: "green", icon: "checkmark-circle" },
	late: { tone: "gold", icon: "time" },
	absent: { tone: "red", icon: "close-circle" },
	excused: { tone: "blue", icon: "document-text" },
}

export function getStatusStyle(status: AttendanceStatus | null): StatusStyle {
	return status ? STYLES_BY_STATUS[status] : { tone: "neutral", icon: "ellipse-outline" }
}
