import { isPickupOpen, pickupGroupsCollection } from "@najma/domain"
import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { HandoverForm } from "../../components/dismissal/HandoverForm"
import { PickupReceipt } from "../../components/dismissal/PickupReceipt"
import { Button } from "../../components/ui/Button"
import { Row } from "../../components/ui/Layout"
import { QueryView } from "../../components/ui/QueryView"
import { Screen } from "../../components/ui/Screen"
import { SkeletonBlock } from "../../components/ui/Skeleton"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLiveDocument } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useNow } from "../../hooks/useNow"

type Props = StaticScreenProps<{ groupId: string; handoverCode?: string }>

export function HandoverScreen({ route: { params } }: Props): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const officer = useCurrentUser()
	const now = useNow()
	const result = useLiveDocument(pickupGroupsCollection, params.groupId)
	// A used code that is shown again must not look like a success, even to the officer who first accepted it.
	const [hasSubmitted, setHasSubmitted] = useState(false)

	if (!result.error && result.data && isPickupOpen(result.data, now)) {
		return (
			<HandoverForm
				group={result.data}
				scannedCode={params.handoverCode}
				onSubmit={() => setHasSubmitted(true)}
			/>
		)
	}

	const footer = (
		<Row align="stretch">
			<Button
				label={t("dismissal.handover.backToQueue")}
				variant="surface"
				onPress={() => navigation.goBack()}
			/>
			<Button
				label={t("dismissal.scan.next")}
				icon="qr-code"
				fill
				onPress={() => navigation.dispatch(StackActions.replace("HandoverScanner"))}
			/>
		</Row>
	)
	return (
		<Screen title={t("dismissal.handover.title")} footer={!result.isLoading && footer}>
			<QueryView result={result} skeleton={<SkeletonBlock height={260} />}>
				{(group) => (
					<PickupReceipt group={group} isWarning={!hasSubmitted || group.officerId !== officer.id} />
				)}
			</QueryView>
		</Screen>
	)
}
