import { formatFirstNames, getPicker, type PickupGroup } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { useSchool } from "../../hooks/school/useSchool"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Icon } from "../ui/Icon"
import { Column, Row } from "../ui/Layout"
import { ListRow } from "../ui/ListRow"
import { AvatarCluster } from "./AvatarCluster"
import { PICKUP_STATUS_STYLES } from "./pickupStatus"

export const PickupHistoryRow = memo(function PickupHistoryRow({
	group,
}: {
	group: PickupGroup
}): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { formatInstantDay, formatInstantTime } = useDateFormat(useSchool(group.schoolId).data?.timeZone)
	const { labelKey, tone, icon } = PICKUP_STATUS_STYLES[group.status]

	return (
		<ListRow
			leading={<AvatarCluster people={group.children} />}
			title={formatFirstNames(group.children, t)}
			subtitle={
				<Row gap="xs">
					<Icon name={icon} size={15} color={tone} />
					<AppText size="small" color="textSecondary" numberOfLines={2}>
						{group.status === "handed_over" ? getPicker(group, t).name : t(labelKey)}
					</AppText>
				</Row>
			}
			trailing={
				<Column align="flex-end">
					<AppText bold size="small">
						{formatInstantTime(group.updatedAt)}
					</AppText>
					<AppText size="caption" color="textSecondary">
						{formatInstantDay(group.updatedAt)}
					</AppText>
				</Column>
			}
			onPress={() => navigation.navigate("PickupDetail", { groupId: group.id })}
		/>
	)
})
