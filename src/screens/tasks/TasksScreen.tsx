import type { Child } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { TaskList } from "../../components/tasks/TaskList"
import { Button } from "../../components/ui/Button"
import { IconButton } from "../../components/ui/IconButton"
import { Screen } from "../../components/ui/Screen"
import { useIsNarrow } from "../../hooks/useIsNarrow"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"

type ActionsProps = { child: Child; selectedDate: string | null; onSelectDate: (date: string | null) => void }

function HeaderActions({ child, selectedDate, onSelectDate }: ActionsProps): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const today = useToday(child.timeZone)
	const hasButtonLabel = !useIsNarrow()
	const isCalendarOpen = selectedDate !== null

	function openNewTask(): void {
		navigation.navigate("NewTask", { dueDate: selectedDate ?? today })
	}

	return (
		<>
			<IconButton
				icon="repeat"
				accessibilityLabel={t("tasks.series.title")}
				onPress={() => navigation.navigate("TaskSeriesList")}
			/>
			<IconButton
				icon={isCalendarOpen ? "calendar" : "calendar-outline"}
				variant={isCalendarOpen ? "secondary" : "surface"}
				accessibilityLabel={t(isCalendarOpen ? "tasks.list.hideCalendar" : "tasks.list.showCalendar")}
				onPress={() => onSelectDate(isCalendarOpen ? null : today)}
			/>
			{hasButtonLabel ? (
				<Button label={t("tasks.newTask")} icon="add" size="small" onPress={openNewTask} />
			) : (
				<IconButton
					icon="add"
					variant="primary"
					accessibilityLabel={t("tasks.newTask")}
					onPress={openNewTask}
				/>
			)}
		</>
	)
}

export function TasksScreen(): ReactElement {
	const { t } = useLocale()
	// Held above SelectedChildGate, which remounts its content for each child.
	const [selectedDate, setSelectedDate] = useState<string | null>(null)

	return (
		<SelectedChildGate title={t("tasks.title")}>
			{(child) => (
				<Screen
					title={t("tasks.title")}
					isScrollable={false}
					offlineMessage={t("tasks.queue.offlineMessage")}
					headerActions={
						<HeaderActions child={child} selectedDate={selectedDate} onSelectDate={setSelectedDate} />
					}
				>
					<TaskList child={child} selectedDate={selectedDate} onSelectDate={setSelectedDate} />
				</Screen>
			)}
		</SelectedChildGate>
	)
}
