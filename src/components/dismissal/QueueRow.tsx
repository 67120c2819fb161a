import { formatFirstNames, getPicker, type PickupGroup } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import { Row } from "../ui/Layout"
import { ListRow } from "../ui/ListRow"
import { Pill } from "../ui/Pill"
import { AvatarCluster } from "./AvatarCluster"
import { PICKUP_STATUS_STYLES } from "./pickupStatus"

type Props = { group: PickupGroup; statusTime: string }

export const QueueRow = memo(function QueueRow({ group, statusTime }: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { labelKey, tone, icon } = PICKUP_STATUS_STYLES[group.status]
	const picker = getPicker(group, t)
	const separator = t("common.listSeparator")

	return (
		<ListRow
			leading={<AvatarCluster people={group.children} />}
			title={
				group.children.length > 1 ? formatFirstNames(group.children, t) : (group.children[0]?.name ?? "")
			}
			subtitle={
				<>
					<AppText size="caption" color="textSecondary">
						{t("common.grade", { grade: group.children.map(({ grade }) => grade).join(separator) })}
					</AppText>
					<Row gap="xs">
						<Avatar person={picker} size={20} />
						<AppText size="small" numberOfLines={2}>
							{picker.name}
						</AppText>
					</Row>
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
