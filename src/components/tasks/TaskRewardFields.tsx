import type { Child } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { useSelectableGifts } from "../../hooks/rewards/useSelectableGifts"
import type { TaskFormState } from "../../hooks/tasks/useTaskForm"
import { useFamilyUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { ChipField } from "../form/ChipField"
import { MoneyField } from "../form/MoneyField"
import { TextField } from "../form/TextField"
import { Button } from "../ui/Button"
import { Illustration } from "../ui/Illustration"
import { Notice } from "../ui/Notice"
import { QueryView } from "../ui/QueryView"
import { IllustrationTile } from "../ui/Tile"

type Props = {
	form: TaskFormState
	child: Child
	/** False for a series, since a gift is one item. */
	allowsGift: boolean
	/** The gift that the edited task already holds. */
	reservedGiftId: string | null
}

const OWNER_REWARD_TYPES = ["points", "wallet", "gift", "none"] as const
const GUARDIAN_REWARD_TYPES = ["points", "none"] as const

function GiftChoiceField({ form, child, reservedGiftId }: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const selectableGifts = useSelectableGifts(child.id, reservedGiftId)

	return (
		<QueryView
			result={selectableGifts}
			isCompact
			empty={
				<Notice message={t("tasks.form.noGifts")}>
					<Button
						label={t("tasks.form.addGift")}
						icon="add"
						variant="surface"
						size="small"
						onPress={() => navigation.navigate("NewGift")}
					/>
				</Notice>
			}
		>
			{(gifts) => (
				<ChipField
					control={form.control}
					name="reward.giftId"
					label={t("tasks.form.gift")}
					hint={t("tasks.form.giftHint")}
					options={gifts.map((gift) => ({
						value: gift.id,
						label: gift.name,
						leading: <IllustrationTile name={gift.illustration} size={32} />,
					}))}
				/>
			)}
		</QueryView>
	)
}

export function TaskRewardFields(props: Props): ReactElement {
	const { t } = useLocale()
	const { role } = useFamilyUser()
	const { control } = props.form
	const rewardType = useWatch({ control, name: "reward.type" })
	const roleRewardTypes = role === "parent" ? OWNER_REWARD_TYPES : GUARDIAN_REWARD_TYPES
	const rewardTypes = roleRewardTypes.filter((type) => type !== "gift" || props.allowsGift)

	return (
		<>
			<ChipField
				control={control}
				name="reward.type"
				label={t("tasks.form.reward")}
				options={rewardTypes.map((value) => ({ value, label: t(`tasks.form.rewardType.${value}`) }))}
			/>
			{rewardType === "points" && (
				<TextField
					control={control}
					name="reward.starCount"
					label={t("tasks.form.starCount")}
					kind="integer"
					leading={<Illustration name="star" size={22} />}
				/>
			)}
			{rewardType === "wallet" && (
				<MoneyField
					control={control}
					name="reward.amountMinor"
					label={t("tasks.form.amount")}
					hint={t("tasks.form.amountHint")}
					currency={props.child.currency}
				/>
			)}
			{rewardType === "gift" && <GiftChoiceField {...props} />}
		</>
	)
}
