import {
	canManageReward,
	type Child,
	getRewardAmounts,
	joinDetails,
	queryOpenSchoolTasks,
	type Task,
} from "@najma/domain"
import { type ReactElement, useState } from "react"
import { useWatch } from "react-hook-form"
import type { TaskFormState } from "../../hooks/tasks/useTaskForm"
import { useTaskText } from "../../hooks/tasks/useTaskText"
import { useFamilyUser } from "../../hooks/useCurrentUser"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { usePagedQuery } from "../../hooks/usePagedQuery"
import { Field } from "../form/Field"
import { SelectBox } from "../form/SelectBox"
import { Button } from "../ui/Button"
import { CheckRow } from "../ui/CheckRow"
import { QueryErrorNotice } from "../ui/QueryErrorNotice"
import { RowGroup } from "../ui/RowGroup"
import { Sheet } from "../ui/Sheet"
import { IllustrationTile } from "../ui/Tile"

/** Links the form to an open school assignment whose reward the user may set. Renders nothing when there is none. */
export function AssignmentLinkField({ form, child }: { form: TaskFormState; child: Child }): ReactElement {
	const { t } = useLocale()
	const { formatDay } = useDateFormat(child.timeZone)
	const { formatRewards } = useTaskText()
	const { role } = useFamilyUser()
	const result = usePagedQuery(queryOpenSchoolTasks(child.familyId, child.id))
	const schoolTasks = (result.data ?? []).filter((task) => canManageReward(role, task))
	const linkedTaskId = useWatch({ control: form.control, name: "linkedTaskId" })
	const [isSheetOpen, setIsSheetOpen] = useState(false)

	function linkTask(task: Task | null): void {
		setIsSheetOpen(false)
		form.setValue("linkedTaskId", task?.id ?? null)
		if (!task) return
		form.setValue("title", task.title, { shouldValidate: true })
		form.setValue("instructions", task.instructions)
		form.setValue("illustration", task.illustration)
		// A linked form hides the repeat fields, so an error in them could not be shown.
		form.setValue("repeat.frequency", "once")
	}

	if (schoolTasks.length === 0 && !result.hasNextPage && linkedTaskId === null)
		return <QueryErrorNotice result={result} />
	return (
		<Field label={t("tasks.form.link")}>
			<SelectBox
				label={t("tasks.form.link")}
				valueText={schoolTasks.find(({ id }) => id === linkedTaskId)?.title ?? null}
				placeholder={t("tasks.form.notLinked")}
				onPress={() => setIsSheetOpen(true)}
			/>
			<Sheet
				isVisible={isSheetOpen}
				title={t("tasks.form.linkTitle")}
				message={t("tasks.form.linkMessage")}
				onClose={() => setIsSheetOpen(false)}
			>
				<RowGroup variant="muted">
					{schoolTasks.map((task) => (
						<CheckRow
							key={task.id}
							role="radio"
							label={task.title}
							description={joinDetails(
								formatDay(task.dueDate),
								formatRewards([getRewardAmounts(task)]) || t("tasks.noReward"),
							)}
							leading={<IllustrationTile name={task.illustration} size={40} />}
							isChecked={task.id === linkedTaskId}
							onChange={() => linkTask(task)}
						/>
					))}
					<CheckRow
						role="radio"
						label={t("tasks.form.notLinked")}
						isChecked={linkedTaskId === null}
						onChange={() => linkTask(null)}
					/>
				</RowGroup>
				{result.hasNextPage && (
					<Button label={t("common.showMore")} variant="link" onPress={result.loadNextPage} />
				)}
			</Sheet>
		</Field>
	)
}
