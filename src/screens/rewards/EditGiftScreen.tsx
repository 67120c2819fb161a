import { giftsCollection } from "@najma/domain"
import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { GiftForm } from "../../components/rewards/GiftForm"
import { QueryView } from "../../components/ui/QueryView"
import { Screen } from "../../components/ui/Screen"
import { useLiveDocument } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"

export function EditGiftScreen({ route }: StaticScreenProps<{ giftId: string }>): ReactElement {
	const { t } = useLocale()
	const result = useLiveDocument(giftsCollection, route.params.giftId)
	if (result.data) return <GiftForm gift={result.data} />

	return (
		<Screen title={t("rewards.gifts.edit")}>
			<QueryView result={result}>{() => null}</QueryView>
		</Screen>
	)
}
