import * as WebBrowser from "expo-web-browser"
import type { ReactElement } from "react"
import { AppText } from "../../components/ui/AppText"
import { ListRow } from "../../components/ui/ListRow"
import { RowGroup } from "../../components/ui/RowGroup"
import { Screen } from "../../components/ui/Screen"
import { IllustrationTile } from "../../components/ui/Tile"
import { CREDITS } from "../../helpers/credits"
import { useAction } from "../../hooks/useAction"
import { useLocale } from "../../hooks/useLocale"

export function LicencesScreen(): ReactElement {
	const { t } = useLocale()
	const { runAction: openBrowser } = useAction(WebBrowser.openBrowserAsync)

	return (
		<Screen title={t("auth.legal.licences")}>
			<AppText color="textSecondary">{t("auth.legal.licencesMessage")}</AppText>
			<RowGroup>
				{CREDITS.map(({ name, copyright, licence, url, illustration }) => (
					<ListRow
						key={name}
						title={name}
						subtitle={<AppText size="small" color="textSecondary">{`${copyright}\n${licence}`}</AppText>}
						leading={<IllustrationTile name={illustration} />}
						onPress={() => openBrowser(url)}
					/>
				))}
			</RowGroup>
		</Screen>
	)
}
