import { type Child, type PickupGroup, selectCollectableChildren } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { ActivePickupView } from "../../components/dismissal/ActivePickupView"
import { PickupFrame } from "../../components/dismissal/PickupFrame"
import { PickupReceipt } from "../../components/dismissal/PickupReceipt"
import { NEW_PICKUP, PickupSwitcher } from "../../components/dismissal/PickupSwitcher"
import { StartPickupView } from "../../components/dismissal/StartPickupView"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { Button } from "../../components/ui/Button"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { SummarySkeleton } from "../../components/ui/SummarySkeleton"
import { useOpenPickups, useRecentPickups } from "../../hooks/dismissal/usePickups"
import { useChildren } from "../../hooks/family/useChildren"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { combineResults } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"

type ContentProps = { familyChildren: Child[]; openGroups: PickupGroup[] }

function PickupContent({ familyChildren, openGroups }: ContentProps): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const user = useCurrentUser()
	const { data: recentGroups = [] } = useRecentPickups()
	const [selection, setSelection] = useState<string | null>(null)

	const handedOverGroup = recentGroups.find(({ id, status }) => id === selection && status === "handed_over")
	if (handedOverGroup) {
		const closeReceipt = openGroups.length > 0 ? () => setSelection(null) : () => navigation.goBack()
		return (
			<PickupFrame footer={<Button label={t("common.done")} onPress={closeReceipt} />}>
				<PickupReceipt group={handedOverGroup} />
			</PickupFrame>
		)
	}

	const ownGroups = openGroups.filter(({ pickerId }) => pickerId === user.id)
	const collectableChildren = selectCollectableChildren(familyChildren, openGroups)
	// A child at a school that the user is already driving to joins that group as a sibling.
	const canStartAnother = collectableChildren.some((child) =>
		ownGroups.every(({ schoolId }) => schoolId !== child.schoolId),
	)
	const isStartingAnother = selection === NEW_PICKUP && canStartAnother
	const group = isStartingAnother
		? undefined
		: (openGroups.find(({ id }) => id === selection) ?? ownGroups[0] ?? openGroups[0])
	// Selecting the default group keeps it on screen, as a receipt, once it is handed over.
	const needsSelection = selection === null || recentGroups.some(({ id }) => id === selection)
	if (group && group.id !== selection && needsSelection) setSelection(group.id)

	const switcher = (
		<PickupSwitcher
			groups={openGroups}
			canStartAnother={canStartAnother}
			selection={group?.id ?? NEW_PICKUP}
			onSelect={setSelection}
		/>
	)
	if (group)
		return (
			<ActivePickupView
				key={group.id}
				group={group}
				collectableChildren={collectableChildren}
				header={switcher}
			/>
		)
	return (
		<StartPickupView
			familyChildren={familyChildren}
			collectableChildren={collectableChildren}
			header={switcher}
			onStarted={setSelection}
		/>
	)
}

export function PickupScreen(): ReactElement {
	const { t } = useLocale()
	const childrenResult = useChildren()
	const result = combineResults<ContentProps>({
		familyChildren: childrenResult,
		openGroups: useOpenPickups(),
	})
	const hasConfirmedChild = childrenResult.data?.some(
		({ enrollmentStatus }) => enrollmentStatus === "confirmed",
	)

	return (
		<SelectedChildGate
			title={t("dismissal.title")}
			requiresEnrollment={!hasConfirmedChild}
			skeleton={<SummarySkeleton />}
		>
			{() => (
				<QueryScreen title={t("dismissal.title")} result={result} skeleton={<SummarySkeleton />}>
					{(data) => <PickupContent {...data} />}
				</QueryScreen>
			)}
		</SelectedChildGate>
	)
}
