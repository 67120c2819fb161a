import type { ReactElement } from "react"
import { usePushPermission } from "../../hooks/notifications/usePushPermission"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { HeroCard } from "../ui/Card"
import { Column, Row } from "../ui/Layout"

/** Explains pushes before the system's prompt, which can be shown only once. */
export function PushPrompt(): ReactElement | null {
	const { t } = useLocale()
	const { permission, enablePush } = usePushPermission()
	if (permission !== "undetermined") return null

	return (
		<HeroCard>
			<Row>
				<Column fill>
					<AppText bold color="textInverse">
						{t("notifications.push.promptTitle")}
					</AppText>
					<AppText size="small" color="textInverseSecondary">
						{t("notifications.push.promptMessage")}
					</AppText>
				</Column>
				<Button label={t("notifications.push.turnOn")} variant="surface" size="small" onPress={enablePush} />
			</Row>
		</HeroCard>
	)
}
