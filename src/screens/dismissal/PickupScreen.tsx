import { type Child, type PickupGroup, selectCollectableChildren } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { ActivePickupView } from "../../components/dismissal/ActivePickupView"
import { PickupFrame } from "../../components/dismissal/PickupFrame"
import { PickupReceipt } from "../../components/dismissal/PickupReceipt"
import { NEW_PICKUP, PickupSwitcher } from "../../components/dismissal/PickupSwitcher"
import { StartPickupView } from "../../components/dismissal/StartPickupView"
import { NoChildrenState } from "../../components/family/NoChildrenState"
import { Button } from "../../components/ui/Button"
import { QueryView } from "../../components/ui/QueryView"
import { SkeletonBlock, SkeletonRows } from "../../components/ui/Skeleton"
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
	if (group && selection === null) setSelection(group.id)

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
	const result = combineResults<ContentProps>({ familyChildren: useChildren(), openGroups: useOpenPickups() })
	if (!result.error && result.data?.familyChildren.length) return <PickupContent {...result.data} />

	const skeleton = (
		<>
			<SkeletonBlock height={140} />
			<SkeletonRows rowCount={3} />
		</>
	)
	return (
		<PickupFrame>
			<QueryView result={result} skeleton={skeleton}>
				{() => <NoChildrenState />}
			</QueryView>
		</PickupFrame>
	)
}
