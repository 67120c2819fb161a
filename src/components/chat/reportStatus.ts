import type { ChatReport } from "@najma/domain"
import type { Tone } from "../../helpers/theme"
import type { IconName } from "../ui/Icon"

export const REPORT_STATUS_STYLES: Record<ChatReport["status"], { tone: Tone; icon: IconName }> = {
	open: { tone: "orange", icon: "flag" },
	resolved: { tone: "green", icon: "checkmark" },
}
