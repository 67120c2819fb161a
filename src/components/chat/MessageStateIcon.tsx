import type { MessageState } from "@najma/domain"
import type { ReactElement } from "react"
import { View } from "react-native"
import type { ColorName } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { Icon, type IconName } from "../ui/Icon"

const STATE_ICONS: Record<MessageState, IconName> = {
	queued: "time-outline",
	failed: "alert-circle",
	sent: "checkmark",
	read: "checkmark-done",
}

export function MessageStateIcon({ state, color }: { state: MessageState; color: ColorName }): ReactElement {
	const { t } = useLocale()
	return (
		<View role="img" aria-label={t(`chat.states.${state}`)}>
			<Icon name={STATE_ICONS[state]} size={16} color={color} />
		</View>
	)
}
