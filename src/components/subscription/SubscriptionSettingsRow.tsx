import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useSubscription } from "../../hooks/subscription/useSubscription"
import { useLocale } from "../../hooks/useLocale"
import { ListRow } from "../ui/ListRow"
import { Pill } from "../ui/Pill"
import { IllustrationTile } from "../ui/Tile"

/** For the owner only. */
export function SubscriptionSettingsRow(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const hasPlus = useSubscription().data?.hasPlus
	return (
		<ListRow
			title={t("subscription.title")}
			subtitle={t("subscription.summary")}
			leading={<IllustrationTile name="crown" size={40} />}
			trailing={
				hasPlus && <Pill tone="green" icon="checkmark-circle" label={t("subscription.active.badge")} />
			}
			onPress={() => navigation.navigate("Subscription")}
		/>
	)
}
