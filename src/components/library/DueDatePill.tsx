import { countDaysBetween, formatDate, type Loan } from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { Pill } from "../ui/Pill"

export function DueDatePill({ loan: { dueDate, timeZone } }: { loan: Loan }): ReactElement {
	const { t, language } = useLocale()
	const remainingDayCount = countDaysBetween(useToday(timeZone), dueDate)

	if (remainingDayCount < 0)
		return <Pill tone="red" label={t("library.due.overdue", { count: -remainingDayCount })} />
	if (remainingDayCount <= 1)
		return (
			<Pill
				tone="orange"

				label={t(remainingDayCount === 0 ? "library.due.today" : "library.due.tomorrow")}
			/>
		)
	return (
		<Pill
			tone="blue"

			label={t("library.due.onDate", { date: formatDate(dueDate, language, "dayMonth") })}
		/>
	)
}
