import type { CatalogueItemKind } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { EmptyState } from "../ui/EmptyState"

export function EmptyCatalogueState({ kind }: { kind: CatalogueItemKind }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	return (
		<EmptyState
			illustration={kind === "meal" ? "forkAndKnifeWithPlate" : "basket"}
			satellites={["sandwich", "beverageBox", "redApple"]}
			title={t(`purchases.catalogue.${kind}.emptyTitle`)}
			message={t(`purchases.catalogue.${kind}.emptyMessage`)}
			action={{
				label: t(`purchases.catalogue.${kind}.add`),
				icon: "add",
				onPress: () => navigation.navigate("CatalogueItem", { kind }),
			}}
		/>
	)
}
