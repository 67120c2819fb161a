import {
	type Child,
	createGoalFormSchema,
	getFirstName,
	getGoalFormValues,
	getSuggestedTarget,
	type Goal,
	GOAL_ILLUSTRATIONS,
	GOAL_SUGGESTIONS,
	type GoalFields,
} from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useRequestId } from "../../hooks/useRequestId"
import { useZodForm } from "../../hooks/useZodForm"
import { DeletableFormScreen } from "../form/DeletableFormScreen"
import { IllustrationField } from "../form/IllustrationField"
import { TextField } from "../form/TextField"
import { Illustration } from "../ui/Illustration"
import { GoalRewardFields } from "./GoalRewardFields"
import { type Suggestion, SuggestionRow } from "./SuggestionRow"

/** Edits `goal`, or creates one for `child` when it is null. */
export function GoalForm({ child, goal }: { child: Child; goal: Goal | null }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()
	const form = useZodForm({
		schema: createGoalFormSchema(child.currency),
		defaultValues: getGoalFormValues(goal),
		syncsDefaultValues: goal !== null,
		fieldsByErrorCode: { "goal-target-too-low": "targetStars", "gift-unavailable": "reward.giftId" },
		onSubmit: saveGoal,
	})
	const goalTitle = useWatch({ control: form.control, name: "title" })
	const name = getFirstName(child.name)

	async function saveGoal(fields: GoalFields): Promise<void> {
		if (goal) await callFunction("updateGoal", { ...fields, goalId: goal.id })
		else await callFunction("createGoal", { ...fields, requestId, childId: child.id })
		showSuccessToast(t(goal ? "rewards.goals.saved" : "rewards.goals.added"))
		navigation.goBack()
	}

	async function deleteGoal(goalId: string): Promise<void> {
		await callFunction("deleteGoal", { goalId })
		showSuccessToast(t("rewards.goals.deleted"))
		navigation.goBack()
	}

	function applySuggestion({ name: title, illustration, starCount }: Suggestion): void {
		form.reset(
			{ ...form.getValues(), title, illustration, targetStars: String(starCount) },
			{ keepDefaultValues: true },
		)
	}

	return (
		<DeletableFormScreen
			form={form}
			title={goal ? t("rewards.goals.edit") : t("rewards.goals.newFor", { name })}
			submitLabel={t(goal ? "common.save" : "rewards.goals.add")}
			deletion={
				goal && {
					label: t("rewards.goals.delete"),
					title: t("rewards.deleteTitle", { title: goal.title }),
					message: t("rewards.goals.deleteMessage"),
					onDelete: () => deleteGoal(goal.id),
				}
			}
		>
			{!goal && (
				<SuggestionRow
					label={t("rewards.ideas")}
					suggestions={GOAL_SUGGESTIONS.map(({ illustration, extraStars }) => ({
						illustration,
						name: t(`rewards.goalIdeas.${illustration}`),
						starCount: getSuggestedTarget(child.starBalance, extraStars),
					}))}
					selectedName={goalTitle}
					onSelect={applySuggestion}
				/>
			)}
			<TextField control={form.control} name="title" label={t("rewards.goals.name")} />
			<TextField
				control={form.control}
				name="targetStars"
				kind="integer"
				leading={<Illustration name="star" size={22} />}
				label={t("rewards.goals.targetStars")}
				hint={t("rewards.goals.targetHint", { name, stars: t("common.stars", { count: child.starBalance }) })}
			/>
			<IllustrationField control={form.control} name="illustration" options={GOAL_ILLUSTRATIONS} />
			<GoalRewardFields
				control={form.control}
				child={child}
				reservedGiftId={goal?.reward?.type === "gift" ? goal.reward.giftId : null}
			/>
		</DeletableFormScreen>
	)
}
