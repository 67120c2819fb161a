import {
	getFirstName,
	type Gift,
	GIFT_ILLUSTRATIONS,
	GIFT_SUGGESTIONS,
	type GiftFields,
	giftFormSchema,
} from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { showSuccessToast } from "../../helpers/toasts"
import { useChildren } from "../../hooks/family/useChildren"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useRequestId } from "../../hooks/useRequestId"
import { useZodForm } from "../../hooks/useZodForm"
import { ChipField } from "../form/ChipField"
import { DeletableFormScreen } from "../form/DeletableFormScreen"
import { IllustrationField } from "../form/IllustrationField"
import { TextField } from "../form/TextField"
import { Avatar } from "../ui/Avatar"
import { Illustration } from "../ui/Illustration"
import { type Suggestion, SuggestionRow } from "./SuggestionRow"

/** Edits `gift`, or creates one when it is null. */
export function GiftForm({ gift }: { gift: Gift | null }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()
	const { data: children = [] } = useChildren()
	const form = useZodForm({
		schema: giftFormSchema,
		defaultValues: {
			name: gift?.name ?? "",
			illustration: gift?.illustration ?? "wrappedGift",
			starCost: gift ? String(gift.starCost) : "",
			childId: gift?.childId ?? null,
		},
		syncsDefaultValues: gift !== null,
		onSubmit: saveGift,
	})
	const giftName = useWatch({ control: form.control, name: "name" })

	async function saveGift(fields: GiftFields): Promise<void> {
		if (gift) await callFunction("updateGift", { ...fields, giftId: gift.id })
		else await callFunction("createGift", { ...fields, requestId })
		showSuccessToast(t(gift ? "rewards.gifts.saved" : "rewards.gifts.added"))
		navigation.goBack()
	}

	async function deleteGift(giftId: string): Promise<void> {
		await callFunction("deleteGift", { giftId })
		showSuccessToast(t("rewards.gifts.deleted"))
		navigation.goBack()
	}

	function applySuggestion({ name, illustration, starCount }: Suggestion): void {
		form.reset(
			{ ...form.getValues(), name, illustration, starCost: String(starCount) },
			{ keepDefaultValues: true },
		)
	}

	return (
		<DeletableFormScreen
			form={form}
			title={t(gift ? "rewards.gifts.edit" : "rewards.gifts.new")}
			submitLabel={t(gift ? "common.save" : "rewards.gifts.add")}
			deletion={
				gift && {
					label: t("rewards.gifts.delete"),
					title: t("rewards.deleteTitle", { title: gift.name }),
					message: t("rewards.gifts.deleteMessage"),
					onDelete: () => deleteGift(gift.id),
				}
			}
		>
			{!gift && (
				<SuggestionRow
					label={t("rewards.ideas")}
					suggestions={GIFT_SUGGESTIONS.map(({ illustration, starCost }) => ({
						illustration,
						name: t(`rewards.giftIdeas.${illustration}`),
						starCount: starCost,
					}))}
					selectedName={giftName}
					onSelect={applySuggestion}
				/>
			)}
			<TextField control={form.control} name="name" label={t("rewards.gifts.name")} />
			<TextField
				control={form.control}
				name="starCost"
				kind="integer"
				leading={<Illustration name="star" size={22} />}
				label={t("rewards.gifts.starCost")}
			/>
			<IllustrationField control={form.control} name="illustration" options={GIFT_ILLUSTRATIONS} />
			{children.length > 1 && (
				<ChipField
					control={form.control}
					name="childId"
					label={t("rewards.gifts.audience")}
					hint={t("rewards.gifts.audienceHint")}
					options={[
						{ value: null, label: t("rewards.gifts.anyChild") },
						...children.map((child) => ({
							value: child.id,
							label: getFirstName(child.name),
							leading: <Avatar person={child} size={32} />,
						})),
					]}
				/>
			)}
		</DeletableFormScreen>
	)
}
