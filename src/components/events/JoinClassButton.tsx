import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { Button } from "../ui/Button"

type Props = { title: string; isJoinable: boolean; onPress: () => unknown }

export function JoinClassButton({ title, isJoinable, onPress }: Props): ReactElement {
	const { t } = useLocale()
	return (
		<Button
			label={t("events.classes.join")}
			accessibilityLabel={t("events.classes.joinNamed", { title })}
			icon="videocam"
			size="small"
			variant={isJoinable ? "primary" : "muted"}
			disabled={!isJoinable}
			requiresNetwork
			onPress={onPress}
		/>
	)
}
