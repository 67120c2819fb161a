import {
	type Child,
	getFirstName,
	getRewardAmounts,
	getTaskReference,
	joinDetails,
	MAX_BONUS_STARS,
	type Task,
	taskDecisionSchema,
} from "@najma/domain"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { showSuccessToast } from "../../helpers/toasts"
import { useTaskApproval } from "../../hooks/tasks/useTaskApproval"
import { useTaskText } from "../../hooks/tasks/useTaskText"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useZodForm } from "../../hooks/useZodForm"
import { DiscardGuard } from "../form/DiscardGuard"
import { TextField } from "../form/TextField"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { Chip, ScrollRow } from "../ui/Chip"
import { Row } from "../ui/Layout"
import { ListRow } from "../ui/ListRow"
import { ErrorNotice } from "../ui/Notice"
import { RowGroup } from "../ui/RowGroup"
import { Screen } from "../ui/Screen"
import { Stepper } from "../ui/Stepper"
import { IllustrationTile } from "../ui/Tile"
import { TaskCard } from "./TaskCard"
import { TaskHistory } from "./TaskHistory"

type Props = {
	task: Task
	child: Child
	/** "1 of 3", when other tasks are waiting too. */
	positionLabel: string | null
	onDecided: () => void
}

const QUICK_NOTE_NAMES = ["wellDone", "neat", "proud", "checkAgain", "addPhoto"] as const

/** The screen for a submitted task: the proof, its history, and the decision with its note and bonus. */
export function TaskReview({ task, child, positionLabel, onDecided }: Props): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const { approveTask } = useTaskApproval()
	const { formatRewards } = useTaskText()
	const { title } = task
	const reference = getTaskReference(task)
	const form = useZodForm({
		schema: taskDecisionSchema,
		defaultValues: { note: "", bonusStars: 0 },
		onSubmit: (decision) =>
			approveTask({
				operation: "approveTask",
				input: { ...reference, ...decision },
				title,
				childName: child.name,
				onApproved: onDecided,
			}),
	})
	const [note, bonusStars = 0] = useWatch({ control: form.control, name: ["note", "bonusStars"] })

	async function rejectTask(decision: { note: string }): Promise<void> {
		await callFunction("rejectTask", { ...reference, note: decision.note })
		showSuccessToast(t("tasks.review.rejected", { title }))
		onDecided()
	}

	return (
		<Screen
			title={t("tasks.review.title")}
			headerActions={
				<AppText size="small" color="textSecondary">
					{positionLabel}
				</AppText>
			}
			footer={
				<>
					<ErrorNotice error={form.submitError} />
					<Row align="stretch">
						<Button
							label={t("tasks.review.reject")}
							variant="surface"
							requiresNetwork
							disabled={form.isSubmitting}
							onPress={form.handleSubmit(rejectTask)}
						/>
						<Button
							label={joinDetails(
								t("common.approve"),
								formatRewards([getRewardAmounts({ ...task, bonusStars })]),
							)}
							fill
							requiresNetwork
							isLoading={form.isSubmitting}
							onPress={form.submitForm}
						/>
					</Row>
				</>
			}
		>
			<TaskCard task={task} child={child} photoUri={task.proofUrl} />
			<TaskHistory task={task} child={child} />
			<TextField
				control={form.control}
				name="note"
				label={t("tasks.review.noteFor", { name: getFirstName(child.name) })}
				placeholder={t("tasks.review.notePlaceholder")}
			/>
			<ScrollRow>
				{QUICK_NOTE_NAMES.map((name) => t(`tasks.review.quickNotes.${name}`)).map((quickNote) => (
					<Chip
						key={quickNote}
						label={quickNote}
						isSelected={quickNote === note}
						onPress={() =>
							form.setValue("note", quickNote === note ? "" : quickNote, { shouldValidate: true })
						}
					/>
				))}
			</ScrollRow>
			<RowGroup>
				<ListRow
					title={t("tasks.review.bonusStars")}
					subtitle={t("tasks.review.bonusHint")}
					leading={<IllustrationTile name="glowingStar" size={40} />}
					action={
						<Stepper
							label={t("tasks.review.bonusStars")}
							value={bonusStars}
							max={MAX_BONUS_STARS}
							onChange={(value) => form.setValue("bonusStars", value)}
						/>
					}
				/>
			</RowGroup>
			<DiscardGuard hasUnsavedChanges={form.formState.isDirty && !form.formState.isSubmitting} />
		</Screen>
	)
}
