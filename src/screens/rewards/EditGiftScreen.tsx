import { giftsCollection } from "@najma/domain"
import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { GiftForm } from "../../components/rewards/GiftForm"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { useLiveDocument } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"

export function EditGiftScreen({ route }: StaticScreenProps<{ giftId: string }>): ReactElement {
	const { t } = useLocale()
	const result = useLiveDocument(giftsCollection, route.params.giftId)
	return (
		<QueryScreen title={t("rewards.gifts.edit")} result={result}>
			{(gift) => <GiftForm gift={gift} />}
		</QueryScreen>
	)
}
