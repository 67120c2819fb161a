import { formatFirstNames, getPicker, type PickupGroup } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useIsNarrow } from "../../hooks/useIsNarrow"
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
	const isNarrow = useIsNarrow()
	const separator = t("common.listSeparator")
	const grades = [...new Set(group.children.map(({ grade }) => grade))]
	const statusPill = group.isCodeLocked ? (
		<Pill tone="red" icon="lock-closed" label={t("dismissal.queue.locked")} />
	) : (
		<Pill
			tone={tone}
			icon={icon}
			label={statusTime}
			accessibilityLabel={[t(labelKey), statusTime].join(separator)}
		/>
	)

	return (
		<ListRow
			leading={<AvatarCluster people={group.children} />}
			title={
				group.children.length > 1 ? formatFirstNames(group.children, t) : (group.children[0]?.name ?? "")
			}
			subtitle={
				<>
					<AppText size="caption" color="textSecondary">
						{t("common.grade", { grade: grades.join(separator) })}
					</AppText>
					<Row gap="xs">
						<Avatar person={picker} size={20} />
						<AppText size="small" numberOfLines={2}>
							{picker.name}
						</AppText>
					</Row>
					{isNarrow && <View style={styles.stackedPill}>{statusPill}</View>}
				</>
			}
			trailing={!isNarrow && statusPill}
			onPress={() => navigation.navigate("Handover", { groupId: group.id })}
		/>
	)
})

const styles = StyleSheet.create({ stackedPill: { marginTop: theme.spacing.xs } })
