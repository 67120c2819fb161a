import { type Child, getAge, getFirstName, TASK_ILLUSTRATIONS } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { showSuccessToast } from "../../helpers/toasts"
import { useChildren } from "../../hooks/family/useChildren"
import { type TaskDraft, type TaskFormValues, useTaskForm } from "../../hooks/tasks/useTaskForm"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"
import { ChipField } from "../form/ChipField"
import { DeletableFormScreen } from "../form/DeletableFormScreen"
import { FormScreen } from "../form/FormScreen"
import { IllustrationField } from "../form/IllustrationField"
import { TextField } from "../form/TextField"
import { Avatar } from "../ui/Avatar"
import type { Deletion } from "../ui/DeleteButton"
import { Notice } from "../ui/Notice"
import { AssignmentLinkField } from "./AssignmentLinkField"
import { LinkedTaskCard } from "./LinkedTaskCard"
import { TaskRewardFields } from "./TaskRewardFields"
import { TaskScheduleFields } from "./TaskScheduleFields"
import { TemplatePicker } from "./TemplatePicker"

type Props = {
	mode: keyof typeof FREQUENCIES_BY_MODE
	title: string
	child: Child
	draft: TaskDraft
	/** Saves everything but the reward of a linked school task, which the form saves itself. */
	onSave: (values: TaskFormValues) => Promise<unknown>
	deletion?: Deletion
}

const FREQUENCIES_BY_MODE = {
	create: ["once", "daily", "weekly", "monthly"],
	editTask: [],
	editSeries: ["daily", "weekly", "monthly"],
} satisfies Record<string, TaskFormValues["repeat"]["frequency"][]>

export function TaskForm({ mode, title, child, draft, onSave, deletion }: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const { data: children = [] } = useChildren()
	const isNew = mode === "create"

	async function saveValues(values: TaskFormValues): Promise<void> {
		if (values.linkedTaskId === null) await onSave(values)
		else await callFunction("setTaskReward", { taskId: values.linkedTaskId, reward: values.reward })
		showSuccessToast(t(isNew && values.linkedTaskId === null ? "tasks.form.created" : "tasks.form.saved"))
		navigation.goBack()
	}

	const { form, firstChild } = useTaskForm(child, draft, saveValues)
	const { control } = form
	const today = useToday(firstChild.timeZone)
	const [linkedTaskId, childIds] = useWatch({ control, name: ["linkedTaskId", "childIds"] })
	const linkField = isNew && childIds.length === 1 && <AssignmentLinkField form={form} child={firstChild} />
	const rewardFields = (
		<TaskRewardFields
			form={form}
			child={firstChild}
			allowsGift={mode !== "editSeries"}
			reservedGiftId={draft.reward?.giftId ?? null}
		/>
	)

	if (linkedTaskId !== null) {
		return (
			<FormScreen title={title} form={form} submitLabel={t("tasks.form.saveReward")}>
				<LinkedTaskCard taskId={linkedTaskId} child={firstChild} />
				<Notice icon="school" message={t("tasks.form.linkMessage")} />
				{rewardFields}
				{linkField}
			</FormScreen>
		)
	}
	return (
		<DeletableFormScreen
			title={title}
			deletion={deletion}
			form={form}
			submitLabel={t(isNew ? "tasks.form.create" : "common.save")}
		>
			{mode === "editSeries" && <Notice message={t("tasks.series.editNotice")} />}
			{isNew && <TemplatePicker form={form} age={getAge(firstChild.birthDate, today)} />}
			<TextField
				control={control}
				name="title"
				label={t("tasks.form.title")}
				placeholder={t("tasks.form.titlePlaceholder")}
			/>
			{isNew && children.length > 1 && (
				<ChipField
					control={control}
					name="childIds"
					label={t("tasks.form.children")}
					options={children.map((option) => ({
						value: option.id,
						label: getFirstName(option.name),
						leading: <Avatar person={option} size={32} />,
					}))}
				/>
			)}
			{rewardFields}
			<TaskScheduleFields form={form} today={today} frequencies={FREQUENCIES_BY_MODE[mode]} />
			{linkField}
			<IllustrationField control={control} name="illustration" options={TASK_ILLUSTRATIONS} />
			<TextField control={control} name="instructions" label={t("tasks.form.instructions")} multiline />
		</DeletableFormScreen>
	)
}
