import { getMealDates, queryDayMealOrders, type School } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { ClerkOrderRow } from "../../components/purchases/ClerkOrderRow"
import { DishTotals } from "../../components/purchases/DishTotals"
import { MealDateStrip } from "../../components/purchases/MealDateStrip"
import { EmptyState } from "../../components/ui/EmptyState"
import { PagedList } from "../../components/ui/PagedList"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { Screen } from "../../components/ui/Screen"
import { SummarySkeleton } from "../../components/ui/SummarySkeleton"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useAllPages } from "../../hooks/useAllPages"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"

function MealService({ school }: { school: School }): ReactElement {
	const { t } = useLocale()
	const today = useToday(school.timeZone)
	const dates = getMealDates(school, today)
	const [selectedDate, setSelectedDate] = useState(today)
	const date = dates.find((candidate) => candidate >= selectedDate) ?? today
	const result = useAllPages(queryDayMealOrders(school.id, date))
	const orders = result.data ?? []

	return (
		<Screen title={t("purchases.meals.title")} isScrollable={false}>
			<PagedList
				result={result}
				header={
					<>
						<MealDateStrip dates={dates} selectedDate={date} onSelect={setSelectedDate} />
						{orders.length > 0 && <DishTotals orders={orders} />}
					</>
				}
				getSectionTitle={({ grade }) => t("common.grade", { grade })}
				renderRow={(order) => (
					<ClerkOrderRow
						order={order}
						variant={order.status === "placed" && date === today ? "handOver" : "status"}
					/>
				)}
				skeleton={<SummarySkeleton />}
				empty={
					<EmptyState
						illustration="bentoBox"
						satellites={["stuffedFlatbread", "greenSalad", "spaghetti"]}
						title={t("purchases.meals.emptyTitle")}
						message={t("purchases.meals.emptyMessage")}
					/>
				}
			/>
		</Screen>
	)
}

export function MealServiceScreen(): ReactElement {
	const { t } = useLocale()
	const result = useStaffSchool()
	return (
		<QueryScreen title={t("purchases.meals.title")} result={result} skeleton={<SummarySkeleton />}>
			{(school) => <MealService school={school} />}
		</QueryScreen>
	)
}
