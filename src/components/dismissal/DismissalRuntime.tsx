import { handoverCodesCollection, type PickupGroup } from "@najma/domain"
import { useKeepAwake } from "expo-keep-awake"
import type { ReactNode } from "react"
import { useLocationWatch } from "../../hooks/dismissal/useLocationWatch"
import { usePickupReporting } from "../../hooks/dismissal/usePickupReporting"
import { useOpenPickups } from "../../hooks/dismissal/usePickups"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLiveDocument } from "../../hooks/useLiveQuery"

function GroupReporter({ group }: { group: PickupGroup }): null {
	usePickupReporting(group)
	// Caches the code on this phone, so that it shows at a gate with no signal.
	useLiveDocument(handoverCodesCollection, group.id)
	return null
}

function PickupTracker({ groups }: { groups: PickupGroup[] }): ReactNode {
	// Deactivating rejects when Android has already destroyed the activity.
	useKeepAwake("pickup", { suppressDeactivateWarnings: true })
	useLocationWatch()
	return groups.map((group) => <GroupReporter key={group.id} group={group} />)
}

/** Tracks the user on every screen, for as long as they are the picker of an open group. */
export function DismissalRuntime(): ReactNode {
	const user = useCurrentUser()
	const { data: groups = [] } = useOpenPickups()
	const ownGroups = groups.filter(({ pickerId }) => pickerId === user.id)
	return ownGroups.length > 0 && <PickupTracker groups={ownGroups} />
}
