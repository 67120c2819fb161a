import type { ReactElement } from "react"
import { usePushPermission } from "../../hooks/notifications/usePushPermission"
import { useAction } from "../../hooks/useAction"
import { useLocale } from "../../hooks/useLocale"
import { ListRow } from "../ui/ListRow"
import { IconTile } from "../ui/Tile"

export function PushSettingsRow(): ReactElement {
	const { t } = useLocale()
	const { permission, enablePush } = usePushPermission()
	const { runAction } = useAction(enablePush)
	return (
		<ListRow
			title={t("notifications.push.title")}
			subtitle={permission ? t(`notifications.push.${permission}`) : ""}
			leading={<IconTile name="notifications" tone="gold" />}
			onPress={permission === "unavailable" ? undefined : runAction}
		/>
	)
}
