import { canManagePickup, type Child, getDistanceMeters, type PickupGroup } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { usePickerPosition } from "../../hooks/dismissal/usePickerPosition"
import { useSchool } from "../../hooks/school/useSchool"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { AddSiblingButton } from "./AddSiblingButton"
import { HandoverCodeSection } from "./HandoverCodeSection"
import { LocationNotice } from "./LocationNotice"
import { PickupActions } from "./PickupActions"
import { PickupFrame } from "./PickupFrame"
import { PickupMapCard } from "./PickupMapCard"
import { PickupStatusCard } from "./PickupStatusCard"

type Props = { group: PickupGroup; collectableChildren: Child[]; header: ReactNode }

export function ActivePickupView({ group, collectableChildren, header }: Props): ReactElement {
	const { t } = useLocale()
	const user = useCurrentUser()
	const { data: school } = useSchool(group.schoolId)
	const position = usePickerPosition(group)
	const isPicker = user.id === group.pickerId
	const canManage = canManagePickup(user, group)
	const siblings = collectableChildren.filter(({ schoolId }) => schoolId === group.schoolId)

	return (
		<PickupFrame
			footer={canManage && <PickupActions group={group} />}
			offlineMessage={isPicker ? t("dismissal.active.offline") : undefined}
		>
			{header}
			{isPicker && group.status !== "arrived" && <LocationNotice />}
			<PickupMapCard schoolLocation={school?.location} pickerLocation={position} />
			<PickupStatusCard
				group={group}
				distanceMeters={position && school ? getDistanceMeters(position, school.location) : null}
				positionUpdatedAt={position?.updatedAt ?? null}
				action={
					canManage && siblings.length > 0 && <AddSiblingButton groupId={group.id} siblings={siblings} />
				}
			/>
			<HandoverCodeSection group={group} />
		</PickupFrame>
	)
}
