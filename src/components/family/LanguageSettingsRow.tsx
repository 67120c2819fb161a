import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { LanguageButton } from "../auth/LanguageButton"
import { ListRow } from "../ui/ListRow"
import { IconTile } from "../ui/Tile"

export function LanguageSettingsRow(): ReactElement {
	const { t } = useLocale()
	return (
		<ListRow
			title={t("family.settings.language")}
			subtitle={t("common.languageName")}
			leading={<IconTile name="globe" tone="blue" />}
			action={<LanguageButton />}
		/>
	)
}
