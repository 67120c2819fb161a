import type { Task } from "@najma/domain"
import type { ReactElement } from "react"
import type { SubmissionItem } from "../../hooks/tasks/useSubmissions"
import { useIsOffline } from "../../hooks/useIsOffline"
import { useLocale } from "../../hooks/useLocale"
import { Pill } from "../ui/Pill"
import { TaskStatusPill } from "./TaskPills"

type Props = { task: Task; queuedSubmission: SubmissionItem | undefined }

/** The state of a task that the child has marked done: queued, failed, submitted or approved. */
export function SubmissionPill({ task, queuedSubmission }: Props): ReactElement {
	const { t } = useLocale()
	const isOffline = useIsOffline()

	if (queuedSubmission?.error) return <Pill label={t("tasks.child.notSent")} tone="red" icon="alert-circle" />
	if (queuedSubmission && isOffline)
		return <Pill label={t("tasks.child.queued")} tone="orange" icon="cloud-offline" />
	if (task.status === "approved") return <TaskStatusPill status="approved" />
	return <Pill label={t("tasks.child.waiting")} tone="blue" icon="time" />
}
