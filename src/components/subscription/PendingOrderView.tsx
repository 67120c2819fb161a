import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { Button } from "../ui/Button"
import { EmptyState } from "../ui/EmptyState"
import { Screen } from "../ui/Screen"

export function PendingOrderView(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	return (
		<Screen
			title={t("subscription.title")}
			footer={<Button label={t("common.done")} onPress={() => navigation.goBack()} />}
		>
			<EmptyState
				illustration="hourglassNotDone"
				satellites={["receipt", "bell", "crown"]}
				title={t("subscription.pending.title")}
				message={t("subscription.pending.message")}
			/>
		</Screen>
	)
}
