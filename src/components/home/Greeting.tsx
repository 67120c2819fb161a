import { formatDate, getFirstName } from "@najma/domain"
import type { ReactElement } from "react"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { useNow } from "../../hooks/useNow"
import { AppText } from "../ui/AppText"

function getDayPeriod(hour: number): "morning" | "afternoon" | "evening" {
	if (hour < 12) return "morning"
	return hour < 17 ? "afternoon" : "evening"
}

export function Greeting({
	timeZone,
	isFirstRun = false,
}: {
	timeZone?: string
	isFirstRun?: boolean
}): ReactElement {
	const { t, language } = useLocale()
	const { today } = useDateFormat(timeZone)
	const dayPeriod = getDayPeriod(useNow().getHours())
	const name = getFirstName(useCurrentUser().name)

	return (
		<>
			<AppText size="small" color="textSecondary">
				{formatDate(today, language, "weekdayDayMonth")}
			</AppText>
			<AppText role="heading" bold size="title" numberOfLines={2}>
				{t(`home.greeting.${isFirstRun ? "welcome" : dayPeriod}`, { name })}
			</AppText>
		</>
	)
}
