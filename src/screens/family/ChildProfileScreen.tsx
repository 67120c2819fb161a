import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { SignOutButton } from "../../components/auth/SignOutButton"
import { ChildProfileCard } from "../../components/family/ChildProfileCard"
import { LanguageSettingsRow } from "../../components/family/LanguageSettingsRow"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { PushSettingsRow } from "../../components/notifications/PushSettingsRow"
import { ListRow } from "../../components/ui/ListRow"
import { RowGroup } from "../../components/ui/RowGroup"
import { Screen } from "../../components/ui/Screen"
import { IllustrationTile } from "../../components/ui/Tile"
import { CurrencySettingsRow } from "../../components/wallet/CurrencySettingsRow"
import { useLocale } from "../../hooks/useLocale"

export function ChildProfileScreen(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()

	return (
		<SelectedChildGate title={t("family.me.title")}>
			{(child) => (
				<Screen title={t("family.me.title")}>
					<ChildProfileCard child={child} />
					<RowGroup>
						<ListRow
							title={t("family.me.certificates")}
							subtitle={t("family.me.certificatesHint")}
							leading={<IllustrationTile name="trophy" size={40} />}
							onPress={() => navigation.navigate("Certificates")}
						/>
						<ListRow
							title={t("family.me.starHistory")}
							subtitle={t("family.me.starHistoryHint")}
							leading={<IllustrationTile name="glowingStar" size={40} />}
							onPress={() => navigation.navigate("StarHistory")}
						/>
					</RowGroup>
					<RowGroup>
						<LanguageSettingsRow />
						<CurrencySettingsRow />
						<PushSettingsRow />
					</RowGroup>
					<SignOutButton />
				</Screen>
			)}
		</SelectedChildGate>
	)
}
