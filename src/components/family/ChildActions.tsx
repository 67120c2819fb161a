import { type Child, getFirstName } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { ConfirmSheet } from "../ui/ConfirmSheet"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { IconTile } from "../ui/Tile"

/** The owner's actions on a child. */
export function ChildActions({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const [openSheetName, setOpenSheetName] = useState<"revoke" | "remove" | null>(null)
	const childId = child.id
	const name = getFirstName(child.name)

	async function revokeSessions(): Promise<void> {
		await callFunction("revokeChildSessions", { childId })
		showSuccessToast(t("auth.loginCode.revoked", { name }))
	}

	async function removeChild(): Promise<void> {
		await callFunction("removeChild", { childId })
		showSuccessToast(t("family.child.removed", { name }))
		navigation.navigate("Tabs", { screen: "Settings" }, { pop: true })
	}

	return (
		<>
			<RowGroup>
				<ListRow
					title={t("family.changeSchool.title")}
					leading={<IconTile name="school" tone="blue" />}
					onPress={() => navigation.navigate("ChangeSchool", { childId })}
				/>
				<ListRow
					title={t("auth.loginCode.revoke")}
					leading={<IconTile name="log-out" tone="orange" />}
					onPress={() => setOpenSheetName("revoke")}
				/>
				<ListRow
					title={t("family.child.remove", { name })}
					titleColor="red"
					leading={<IconTile name="trash" tone="red" />}
					onPress={() => setOpenSheetName("remove")}
				/>
			</RowGroup>
			<ConfirmSheet
				isVisible={openSheetName === "revoke"}
				illustration="locked"
				title={t("auth.loginCode.revokeTitle", { name })}
				message={t("auth.loginCode.revokeMessage")}
				confirmLabel={t("auth.loginCode.revoke")}
				onConfirm={revokeSessions}
				onClose={() => setOpenSheetName(null)}
			/>
			<ConfirmSheet
				isVisible={openSheetName === "remove"}
				illustration="warning"
				title={t("family.child.removeTitle", { name })}
				message={t("family.child.removeMessage")}
				confirmLabel={t("family.child.remove", { name })}
				isDestructive
				onConfirm={removeChild}
				onClose={() => setOpenSheetName(null)}
			/>
		</>
	)
}
