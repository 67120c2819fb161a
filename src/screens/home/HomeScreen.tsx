import type { ReactElement } from "react"
import { ChildPicker } from "../../components/family/ChildPicker"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { NotificationBell } from "../../components/notifications/NotificationBell"
import { Screen } from "../../components/ui/Screen"
import { useLocale } from "../../hooks/useLocale"

export function HomeScreen(): ReactElement {
	const { t } = useLocale()
	return (
		<SelectedChildGate title={t("home.tab")}>
			{() => (
				<Screen title={t("home.tab")} headerActions={<NotificationBell />}>
					<ChildPicker />
				</Screen>
			)}
		</SelectedChildGate>
	)
}
