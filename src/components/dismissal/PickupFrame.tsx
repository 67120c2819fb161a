import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { IconButton } from "../ui/IconButton"
import { Screen, type ScreenProps } from "../ui/Screen"

/** The title and history button that every state of the pickup screen shares. */
export function PickupFrame(
	props: Pick<ScreenProps, "footer" | "offlineMessage" | "children">,
): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const historyButton = (
		<IconButton
			icon="time-outline"
			accessibilityLabel={t("dismissal.history.title")}
			onPress={() => navigation.navigate("PickupHistory")}
		/>
	)
	return <Screen {...props} title={t("dismissal.title")} headerActions={historyButton} />
}
