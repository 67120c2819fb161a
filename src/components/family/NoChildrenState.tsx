import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { Button } from "../ui/Button"
import { EmptyState } from "../ui/EmptyState"

export function NoChildrenState(): ReactElement {
	const { t } = useLocale()
	const { role } = useCurrentUser()
	const navigation = useNavigation()

	if (role !== "parent") {
		return (
			<EmptyState
				illustration="backpack"
				satellites={["star", "school", "books"]}
				title={t("family.noChildren.guardianTitle")}
				message={t("family.noChildren.guardianMessage")}
			/>
		)
	}
	return (
		<EmptyState
			illustration="backpack"
			satellites={["star", "school", "books"]}
			title={t("family.noChildren.title")}
			message={t("family.noChildren.message")}
			action={{
				label: t("family.addChild.title"),
				icon: "add",
				onPress: () => navigation.navigate("AddChild"),
			}}
		>
			<Button
				label={t("family.noChildren.invited")}
				variant="link"
				onPress={() => navigation.navigate("JoinFamily")}
			/>
		</EmptyState>
	)
}
