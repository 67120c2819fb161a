import { formatWeekday, getSchoolWeekdays } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { CatalogueList } from "../../components/purchases/CatalogueList"
import { Chip, ScrollRow } from "../../components/ui/Chip"
import { useLocale } from "../../hooks/useLocale"

export function WeeklyMenuScreen(): ReactElement {
	const { t, language } = useLocale()
	const [selectedWeekday, setSelectedWeekday] = useState<number | null>(null)
	return (
		<CatalogueList
			kind="meal"
			weekday={selectedWeekday}
			renderFilter={({ school }) => (
				<ScrollRow>
					{[null, ...getSchoolWeekdays(school)].map((weekday) => (
						<Chip
							key={String(weekday)}
							role="radio"
							label={weekday === null ? t("common.all") : formatWeekday(weekday, language, "shortWeekday")}
							isSelected={weekday === selectedWeekday}
							onPress={() => setSelectedWeekday(weekday)}
						/>
					))}
				</ScrollRow>
			)}
		/>
	)
}
