import { formatFirstNames, getPicker, type PickupGroup } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { ListRow } from "../ui/ListRow"
import { Pill } from "../ui/Pill"
import { AvatarStack } from "./AvatarStack"
import { PICKUP_STATUS_STYLES } from "./pickupStatus"

type Props = { group: PickupGroup; statusTime: string }

export const QueueRow = memo(function QueueRow({ group, statusTime }: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { labelKey, tone, icon } = PICKUP_STATUS_STYLES[group.status]
	const separator = t("common.listSeparator")

	return (
		<ListRow
			leading={<AvatarStack people={group.children} size={group.children.length > 1 ? 36 : 48} />}
			title={
				group.children.length > 1 ? formatFirstNames(group.children, t) : (group.children[0]?.name ?? "")
			}
			subtitle={
				<>
					<AppText size="small" color="textSecondary" numberOfLines={2}>
						{getPicker(group, t).name}
					</AppText>
					<AppText size="caption" color="textSecondary">
						{t("common.grade", { grade: group.children.map(({ grade }) => grade).join(separator) })}
					</AppText>
				</>
			}
			trailing={
				group.isCodeLocked ? (
					<Pill tone="red" icon="lock-closed" label={t("dismissal.queue.locked")} />
				) : (
					<Pill
						tone={tone}
						icon={icon}
						label={statusTime}
						accessibilityLabel={[t(labelKey), statusTime].join(separator)}
					/>
				)
			}
			onPress={() => navigation.navigate("Handover", { groupId: group.id })}
		/>
	)
})
