import type { EnrollmentStatus } from "@najma/domain"
import type { ReactElement } from "react"
import type { Tone } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import type { IconName } from "../ui/Icon"
import { Pill } from "../ui/Pill"

const STATUS_STYLES: Record<EnrollmentStatus, { tone: Tone; icon: IconName }> = {
	pending: { tone: "orange", icon: "time" },
	confirmed: { tone: "green", icon: "checkmark-circle" },
	declined: { tone: "red", icon: "close-circle" },
	withdrawn: { tone: "neutral", icon: "remove-circle" },
}

export function EnrollmentPill({ status }: { status: EnrollmentStatus }): ReactElement {
	const { t } = useLocale()
	return <Pill {...STATUS_STYLES[status]} label={t(`family.enrollment.status.${status}`)} />
}
