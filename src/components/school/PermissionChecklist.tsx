import { type IllustrationName, type Permission, PERMISSIONS } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { CheckRow } from "../ui/CheckRow"
import { RowGroup } from "../ui/RowGroup"
import { IllustrationTile } from "../ui/Tile"

const PERMISSION_ILLUSTRATIONS: Record<Permission, IllustrationName> = {
	admin: "key",
	teacher: "graduationCap",
	clerk: "sandwich",
	librarian: "books",
	dismissal: "automobile",
}

type Props = {
	permissions: Permission[]
	onChange: (permissions: Permission[]) => void
	/** Shown under "Teacher" while it is checked. */
	gradesField: ReactNode
}

export function PermissionChecklist({ permissions, onChange, gradesField }: Props): ReactElement {
	const { t } = useLocale()
	return (
		<RowGroup>
			{PERMISSIONS.map((permission) => {
				const isChecked = permissions.includes(permission)
				const otherPermissions = permissions.filter((other) => other !== permission)
				return (
					<View key={permission}>
						<CheckRow
							label={t(`school.permissions.${permission}`)}
							description={t(`school.permissionDetails.${permission}`)}
							leading={<IllustrationTile name={PERMISSION_ILLUSTRATIONS[permission]} size={40} />}
							isChecked={isChecked}
							onChange={() => onChange(isChecked ? otherPermissions : [...permissions, permission])}
						/>
						{permission === "teacher" && isChecked && <View style={styles.grades}>{gradesField}</View>}
					</View>
				)
			})}
		</RowGroup>
	)
}

const styles = StyleSheet.create({ grades: { paddingBottom: theme.spacing.md } })
