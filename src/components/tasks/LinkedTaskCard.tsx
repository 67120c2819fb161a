import { type Child, tasksCollection } from "@najma/domain"
import type { ReactElement } from "react"
import { useLiveDocument } from "../../hooks/useLiveQuery"
import { QueryView } from "../ui/QueryView"
import { SkeletonBlock } from "../ui/Skeleton"
import { TaskCard } from "./TaskCard"

/** The school task whose reward the task form sets. */
export function LinkedTaskCard({ taskId, child }: { taskId: string; child: Child }): ReactElement {
	const result = useLiveDocument(tasksCollection, taskId)
	return (
		<QueryView result={result} isCompact skeleton={<SkeletonBlock height={240} />}>
			{(task) => <TaskCard task={task} child={child} photoUri={null} />}
		</QueryView>
	)
}
