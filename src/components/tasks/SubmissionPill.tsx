import type { Task } from "@najma/domain"
import type { ReactElement } from "react"
import { useSubmissions } from "../../hooks/tasks/useSubmissions"
import { useIsOffline } from "../../hooks/useIsOffline"
import { useLocale } from "../../hooks/useLocale"
import { Pill } from "../ui/Pill"
import { TaskStatusPill } from "./TaskPills"

/** The state of a task that the child has marked done: queued, failed, submitted or approved. */
export function SubmissionPill({ task }: { task: Task }): ReactElement {
	const { t } = useLocale()
	const isOffline = useIsOffline()
	const queuedSubmission = useSubmissions().findQueuedSubmission(task)

	if (queuedSubmission?.error) return <Pill label={t("tasks.child.notSent")} tone="red" icon="alert-circle" />
	if (queuedSubmission && isOffline)
		return <Pill label={t("tasks.child.queued")} tone="orange" icon="cloud-offline" />
	if (task.status === "approved") return <TaskStatusPill status="approved" />
	return <Pill label={t("tasks.child.waiting")} tone="blue" icon="time" />
}
