import type { Child } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { ChildPicker } from "../../components/family/ChildPicker"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { ManagedSeriesRow } from "../../components/tasks/ManagedSeriesRow"
import { Button } from "../../components/ui/Button"
import { EmptyState } from "../../components/ui/EmptyState"
import { QueryView } from "../../components/ui/QueryView"
import { RowGroup } from "../../components/ui/RowGroup"
import { Screen } from "../../components/ui/Screen"
import { useTaskSeries } from "../../hooks/tasks/useTasks"
import { useLocale } from "../../hooks/useLocale"

function SeriesList({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	return (
		<Screen
			title={t("tasks.series.title")}
			footer={
				<Button
					label={t("tasks.series.new")}
					icon="add"
					onPress={() => navigation.navigate("NewTask", { isRepeating: true })}
				/>
			}
		>
			<ChildPicker />
			<QueryView
				result={useTaskSeries(child)}
				empty={
					<EmptyState
						illustration="spiralCalendar"
						satellites={["bed", "toothbrush", "openBook"]}
						title={t("tasks.series.emptyTitle")}
						message={t("tasks.series.emptyMessage")}
					/>
				}
			>
				{(childSeries) => (
					<RowGroup>
						{childSeries.map((series) => (
							<ManagedSeriesRow key={series.id} series={series} />
						))}
					</RowGroup>
				)}
			</QueryView>
		</Screen>
	)
}

export function TaskSeriesListScreen(): ReactElement {
	const { t } = useLocale()
	return (
		<SelectedChildGate title={t("tasks.series.title")}>
			{(child) => <SeriesList child={child} />}
		</SelectedChildGate>
	)
}
