import { getPicker, type PickupGroup } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Avatar } from "../ui/Avatar"
import { Column, Row } from "../ui/Layout"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"

/** The children and the adult of a group, with photos large enough to compare with faces. */
export function PickupMembers({ group }: { group: PickupGroup }): ReactElement {
	const { t } = useLocale()
	const picker = getPicker(group, t)
	const photoSize = group.children.length > 2 ? 76 : 104

	return (
		<RowGroup>
			<Row wrap gap="sm" align="flex-start" justify="center" style={styles.children}>
				{group.children.map((child) => (
					<Column key={child.id} accessible align="center" style={styles.child}>
						<Avatar person={child} size={photoSize} hasRing />
						<AppText bold size="small" align="center" style={styles.name}>
							{child.name}
						</AppText>
						<AppText size="caption" color="textSecondary" align="center">
							{t("common.grade", { grade: child.grade })}
						</AppText>
					</Column>
				))}
			</Row>
			<ListRow
				leading={<Avatar person={picker} size={56} />}
				title={picker.name}
				subtitle={t(group.isPickerOwner ? "dismissal.roles.parent" : "dismissal.roles.guardian")}
			/>
		</RowGroup>
	)
}

const styles = StyleSheet.create({
	children: { paddingVertical: theme.spacing.md },
	child: { flexGrow: 1, flexBasis: "30%" },
	name: { marginTop: theme.spacing.xs },
})
