import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { ListRow } from "../ui/ListRow"
import { IconTile } from "../ui/Tile"

export function CurrencySettingsRow(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { currency } = useCurrentUser()
	return (
		<ListRow
			title={t("wallet.currency.title")}
			subtitle={t(currency ? `wallet.currency.names.${currency}` : "wallet.currency.schoolCurrency")}
			leading={<IconTile name="cash" tone="green" />}
			onPress={() => navigation.navigate("Currency")}
		/>
	)
}
