import type { SchoolEvent } from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Column } from "../ui/Layout"
import { ProgressBar } from "../ui/ProgressBar"

export function SeatUsage({ event: { registeredCount, capacity } }: { event: SchoolEvent }): ReactElement {
	const { t } = useLocale()
	const label = t("events.staff.seatsTaken", { registeredCount, capacity })
	return (
		<Column gap="xs">
			<AppText bold size="small">
				{label}
			</AppText>
			<ProgressBar value={registeredCount} max={capacity} color="moneyProgress" accessibilityLabel={label} />
		</Column>
	)
}
