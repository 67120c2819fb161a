import {
	type Child,
	childIdsSchema,
	createMoneyTextSchema,
	createNumberTextSchema,
	type CurrencyCode,
	DEFAULT_TASK_ILLUSTRATION,
	formatAmount,
	getWeekday,
	type RewardChoice,
	starCountSchema,
	type TaskContent,
	taskFieldsSchema,
	taskRepeatSchema,
	type TaskReward,
	type TaskSchedule,
} from "@najma/domain"
import { useMemo, useState } from "react"
import { useWatch } from "react-hook-form"
import * as z from "zod"
import { useChildren } from "../family/useChildren"
import { useZodForm, type ZodForm } from "../useZodForm"

/** The form keeps the fields of every reward type, so that switching the type loses nothing typed. */
type RewardFields = { type: RewardChoice["type"]; starCount: string; amountMinor: string; giftId: string }
type RepeatFields = { frequency: "once" | TaskSchedule["repeat"]["frequency"]; weekdays: number[] }

const sharedFieldsSchema = taskFieldsSchema.extend({
	childIds: childIdsSchema,
	/** The school task that gets the reward, in place of a new or edited task. */
	linkedTaskId: z.string().nullable(),
	repeat: z.discriminatedUnion("frequency", [z.object({ frequency: z.literal("once") }), taskRepeatSchema]),
})

type RewardInput =
	| { type: "points"; starCount: string }
	| { type: "wallet"; amountMinor: string }
	| { type: "gift"; giftId: string }
	| { type: "none" }
type TaskFormInput = z.input<typeof sharedFieldsSchema> & { reward: RewardInput }
export type TaskFormValues = z.output<typeof sharedFieldsSchema> & { reward: RewardChoice }
export type TaskFormState = ZodForm<TaskFormInput, TaskFormValues>

const DEFAULT_REWARD_FIELDS: RewardFields = { type: "points", starCount: "5", amountMinor: "", giftId: "" }

function createTaskFormSchema(currency: CurrencyCode): z.ZodType<TaskFormValues, TaskFormInput> {
	return sharedFieldsSchema.extend({
		reward: z.discriminatedUnion("type", [
			z.object({ type: z.literal("points"), starCount: createNumberTextSchema(starCountSchema) }),
			z.object({ type: z.literal("wallet"), amountMinor: createMoneyTextSchema(currency) }),
			z.object({ type: z.literal("gift"), giftId: z.string().min(1, "tasks.form.chooseGift") }),
			z.object({ type: z.literal("none") }),
		]),
	})
}

function buildRewardFields({ rewardType, rewardValue, giftId, currency }: TaskReward): RewardFields {
	if (giftId) return { ...DEFAULT_REWARD_FIELDS, type: "gift", giftId }
	if (rewardType === "wallet")
		return { ...DEFAULT_REWARD_FIELDS, type: "wallet", amountMinor: formatAmount(rewardValue, currency) }
	return rewardValue === 0
		? { ...DEFAULT_REWARD_FIELDS, type: "none" }
		: { ...DEFAULT_REWARD_FIELDS, starCount: String(rewardValue) }
}

/** What the form starts with. A new task has only `dueDate`. */
export type TaskDraft = {
	dueDate: string
	content?: TaskContent
	reward?: TaskReward
	repeat?: TaskSchedule["repeat"]
	linkedTaskId?: string
}

function buildDefaultValues(
	childId: string,
	{ dueDate, content, reward, repeat, linkedTaskId }: TaskDraft,
): TaskFormInput {
	const repeatFields: RepeatFields = { frequency: "once", weekdays: [getWeekday(dueDate)], ...repeat }
	return {
		title: content?.title ?? "",
		instructions: content?.instructions ?? "",
		illustration: content?.illustration ?? DEFAULT_TASK_ILLUSTRATION,
		dueDate,
		childIds: [childId],
		linkedTaskId: linkedTaskId ?? null,
		repeat: repeatFields,
		reward: reward ? buildRewardFields(reward) : DEFAULT_REWARD_FIELDS,
	}
}

/** Returns the form, and the first of its chosen children, whose currency, age and gifts the form follows. */
export function useTaskForm(
	child: Child,
	draft: TaskDraft,
	onSubmit: (values: TaskFormValues) => Promise<void>,
): { form: TaskFormState; firstChild: Child } {
	const { data: children = [] } = useChildren()
	const [currency, setCurrency] = useState(child.currency)
	const form = useZodForm({
		schema: useMemo(() => createTaskFormSchema(currency), [currency]),
		defaultValues: buildDefaultValues(child.id, draft),
		syncsDefaultValues: draft.content !== undefined,
		onSubmit,
		fieldsByErrorCode: {
			"task-date-past": "dueDate",
			"task-date-too-far": "dueDate",
			"task-gift-shared": "reward.giftId",
			"task-currency-mismatch": "reward.amountMinor",
		},
	})
	const [firstChildId] = useWatch({ control: form.control, name: "childIds" })
	const firstChild = children.find(({ id }) => id === firstChildId) ?? child
	// The schema is an input of the form, so it can follow the form's own value only through state.
	if (firstChild.currency !== currency) setCurrency(firstChild.currency)
	return { form, firstChild }
}
