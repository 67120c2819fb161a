import type { Child, Task, TaskEvent } from "@najma/domain"
import type { ReactElement } from "react"
import type { Tone } from "../../helpers/theme"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import type { IconName } from "../ui/Icon"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { IconTile } from "../ui/Tile"
import { ProofPhoto } from "./ProofPhoto"

type Props = { task: Task; child: Child }

/** The child's own events show the child's photo instead. */
const ADULT_EVENT_ICONS: Partial<Record<TaskEvent["type"], { name: IconName; tone: Tone }>> = {
	approved: { name: "checkmark", tone: "green" },
	markedDone: { name: "checkmark-done", tone: "green" },
	rejected: { name: "arrow-undo", tone: "red" },
	undone: { name: "refresh", tone: "orange" },
}

function HistoryRow({ task, child, event }: Props & { event: TaskEvent }): ReactElement {
	const { t } = useLocale()
	const user = useCurrentUser()
	const { formatInstant } = useDateFormat(child.timeZone)
	const icon = ADULT_EVENT_ICONS[event.type]
	const eventKey = event.type === "submitted" && event.revision > 1 ? "resubmitted" : event.type
	const earlierProof = task.proofs.find(
		({ revision, url }) => revision === event.revision && url !== task.proofUrl,
	)

	return (
		<ListRow
			title={t(`tasks.events.${event.actorId === user.id ? "bySelf" : "byOther"}.${eventKey}`, {
				name: event.actorName ?? t("tasks.events.formerMember"),
			})}
			subtitle={
				<>
					{event.note !== "" && <AppText size="small">{t("tasks.quote", { text: event.note })}</AppText>}
					<AppText size="small" color="textSecondary">
						{formatInstant(event.createdAt)}
					</AppText>
				</>
			}
			leading={icon ? <IconTile {...icon} /> : <Avatar person={child} size={40} />}
			action={earlierProof && <ProofPhoto uri={earlierProof.url} size="thumbnail" />}
		/>
	)
}

/** Every attempt and decision, newest first. */
export function TaskHistory({ task, child }: Props): ReactElement | null {
	if (task.events.length === 0) return null
	return (
		<RowGroup>
			{[...task.events].reverse().map((event) => (
				<HistoryRow key={event.revision} task={task} child={child} event={event} />
			))}
		</RowGroup>
	)
}
