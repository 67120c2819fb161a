import { type Child, GOAL_REWARD_OPTIONS, type GoalFields, type GoalFormValues } from "@najma/domain"
import type { ReactElement } from "react"
import { type Control, useWatch } from "react-hook-form"
import { useSelectableGifts } from "../../hooks/rewards/useSelectableGifts"
import { useLocale } from "../../hooks/useLocale"
import { ChipField } from "../form/ChipField"
import { MoneyField } from "../form/MoneyField"
import { TextField } from "../form/TextField"
import { Illustration } from "../ui/Illustration"
import { Notice } from "../ui/Notice"
import { QueryView } from "../ui/QueryView"
import { IllustrationTile } from "../ui/Tile"

type Props = {
	control: Control<GoalFormValues, unknown, GoalFields>
	child: Child
	/** The gift that the edited goal already holds. */
	reservedGiftId: string | null
}

export function GoalRewardFields({ control, child, reservedGiftId }: Props): ReactElement {
	const { t } = useLocale()
	const rewardType = useWatch({ control, name: "reward.type" })
	const selectableGifts = useSelectableGifts(child.id, reservedGiftId)

	return (
		<>
			<ChipField
				control={control}
				name="reward.type"
				label={t("rewards.goals.reward")}
				options={GOAL_REWARD_OPTIONS.map((value) => ({
					value,
					label: t(`rewards.goals.rewardTypes.${value}`),
				}))}
			/>
			{rewardType === "points" && (
				<TextField
					control={control}
					name="reward.starCount"
					kind="integer"
					leading={<Illustration name="star" size={22} />}
					label={t("rewards.goals.rewardStars")}
				/>
			)}
			{rewardType === "wallet" && (
				<MoneyField
					control={control}
					name="reward.amountMinor"
					currency={child.currency}
					label={t("rewards.goals.rewardAmount")}
					hint={t("rewards.goals.rewardAmountHint")}
				/>
			)}
			{rewardType === "gift" && (
				<QueryView isCompact result={selectableGifts} empty={<Notice message={t("rewards.goals.noGifts")} />}>
					{(gifts) => (
						<ChipField
							control={control}
							name="reward.giftId"
							label={t("rewards.goals.rewardGift")}
							hint={t("rewards.goals.rewardGiftHint")}
							options={gifts.map((gift) => ({
								value: gift.id,
								label: gift.name,
								leading: <IllustrationTile name={gift.illustration} size={32} />,
							}))}
						/>
					)}
				</QueryView>
			)}
		</>
	)
}
