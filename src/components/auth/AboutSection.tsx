import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useOpenLegalDocument } from "../../hooks/auth/useOpenLegalDocument"
import { useAction } from "../../hooks/useAction"
import { useLocale } from "../../hooks/useLocale"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { SectionHeader } from "../ui/SectionHeader"
import { IconTile } from "../ui/Tile"

export function AboutSection(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { runAction: openLegalDocument } = useAction(useOpenLegalDocument())

	return (
		<>
			<SectionHeader title={t("family.settings.about")} />
			<RowGroup>
				<ListRow
					title={t("auth.legal.terms")}
					leading={<IconTile name="document-text" tone="blue" />}
					onPress={() => openLegalDocument("terms")}
				/>
				<ListRow
					title={t("auth.legal.privacy")}
					leading={<IconTile name="shield-checkmark" tone="green" />}
					onPress={() => openLegalDocument("privacy")}
				/>
				<ListRow
					title={t("auth.legal.licences")}
					leading={<IconTile name="heart" tone="pink" />}
					onPress={() => navigation.navigate("Licences")}
				/>
			</RowGroup>
		</>
	)
}
