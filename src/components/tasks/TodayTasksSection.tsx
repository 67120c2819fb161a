import { type Child, getFirstName, type TaskStatus } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useDayTasks } from "../../hooks/tasks/useTasks"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { EmptyState } from "../ui/EmptyState"
import { QueryView } from "../ui/QueryView"
import { RowGroup } from "../ui/RowGroup"
import { SectionHeader } from "../ui/SectionHeader"
import { TaskRow } from "./TaskRow"

const MAX_ROW_COUNT = 5
const STATUS_ORDER: TaskStatus[] = ["rejected", "pending", "submitted", "approved"]

/** The dashboard's list of a child's tasks due today, open ones first. `ApprovalQueueCard` approves submitted ones. */
export function TodayTasksSection({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const result = useDayTasks(child, useToday(child.timeZone))

	return (
		<>
			<SectionHeader
				title={t("tasks.tile.todayTitle")}
				action={{ label: t("common.seeAll"), onPress: () => navigation.navigate("Tasks") }}
			/>
			<QueryView
				result={result}
				isCompact
				empty={
					<EmptyState
						isCompact
						illustration="clipboard"
						title={t("tasks.child.freeTitle")}
						message={t("tasks.list.emptyMessage.pending", { name: getFirstName(child.name) })}
						action={{ label: t("tasks.list.addTask"), onPress: () => navigation.navigate("NewTask") }}
					/>
				}
			>
				{(tasks) => (
					<RowGroup>
						{STATUS_ORDER.flatMap((status) => tasks.filter((task) => task.status === status))
							.slice(0, MAX_ROW_COUNT)
							.map((task) => (
								<TaskRow
									key={task.id}
									task={task}
									childName={child.name}
									timeZone={child.timeZone}
									showsStatus
								/>
							))}
					</RowGroup>
				)}
			</QueryView>
		</>
	)
}
