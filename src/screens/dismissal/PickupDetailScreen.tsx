import { pickupGroupsCollection } from "@najma/domain"
import type { StaticScreenProps } from "@react-navigation/native"
import type { ReactElement } from "react"
import { PickupMembers } from "../../components/dismissal/PickupMembers"
import { PickupReceipt } from "../../components/dismissal/PickupReceipt"
import { QueryView } from "../../components/ui/QueryView"
import { Screen } from "../../components/ui/Screen"
import { SkeletonBlock } from "../../components/ui/Skeleton"
import { useLiveDocument } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"

export function PickupDetailScreen({ route }: StaticScreenProps<{ groupId: string }>): ReactElement {
	const { t } = useLocale()
	const result = useLiveDocument(pickupGroupsCollection, route.params.groupId)
	return (
		<Screen title={t("dismissal.title")}>
			<QueryView result={result} skeleton={<SkeletonBlock height={360} />}>
				{(group) => (group.isActive ? <PickupMembers group={group} /> : <PickupReceipt group={group} />)}
			</QueryView>
		</Screen>
	)
}
