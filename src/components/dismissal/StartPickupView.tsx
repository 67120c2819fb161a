import type { Child } from "@najma/domain"
import { type ReactElement, type ReactNode, useState } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useSelectedChild } from "../../hooks/family/useChildren"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useRequestId } from "../../hooks/useRequestId"
import { Avatar } from "../ui/Avatar"
import { Button } from "../ui/Button"
import { CheckRow } from "../ui/CheckRow"
import { ListRow } from "../ui/ListRow"
import { RowGroup } from "../ui/RowGroup"
import { SectionHeader } from "../ui/SectionHeader"
import { PickupFrame } from "./PickupFrame"
import { RecentPickups } from "./RecentPickups"
import { SchoolDismissalCard } from "./SchoolDismissalCard"

type Props = {
	familyChildren: Child[]
	collectableChildren: Child[]
	header: ReactNode
	onStarted: (groupId: string) => void
}

export function StartPickupView({
	familyChildren,
	collectableChildren,
	header,
	onStarted,
}: Props): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()
	// A group belongs to one school: that of the child who was checked last.
	const [lastCheckedId, setLastCheckedId] = useState(useSelectedChild().data?.id)
	const [uncheckedIds, setUncheckedIds] = useState<string[]>([])
	const schoolId = (collectableChildren.find(({ id }) => id === lastCheckedId) ?? collectableChildren[0])
		?.schoolId
	const childIds = collectableChildren
		.filter((child) => child.schoolId === schoolId && !uncheckedIds.includes(child.id))
		.map(({ id }) => id)

	function toggleChild(childId: string, isChecked: boolean): void {
		if (isChecked) setLastCheckedId(childId)
		setUncheckedIds(isChecked ? uncheckedIds.filter((id) => id !== childId) : [...uncheckedIds, childId])
	}

	async function startPickup(): Promise<void> {
		if (schoolId === undefined) return
		const { groupId } = await callFunction("startPickup", { requestId, schoolId, childIds })
		showSuccessToast(t("dismissal.start.started"))
		onStarted(groupId)
	}

	function renderChildRow(child: Child): ReactElement {
		const avatar = <Avatar person={child} size={52} hasRing={childIds.includes(child.id)} />
		if (!collectableChildren.includes(child)) {
			const reason = child.enrollmentStatus === "confirmed" ? "inOtherGroup" : "notConfirmed"
			return (
				<ListRow
					key={child.id}
					leading={avatar}
					title={child.name}
					titleColor="textSecondary"
					subtitle={t(`dismissal.start.${reason}`)}
				/>
			)
		}
		return (
			<CheckRow
				key={child.id}
				leading={avatar}
				label={child.name}
				description={
					child.schoolId === schoolId
						? t("common.grade", { grade: child.grade })
						: t("dismissal.start.otherSchool")
				}
				isChecked={childIds.includes(child.id)}
				onChange={(isChecked) => toggleChild(child.id, isChecked)}
			/>
		)
	}

	return (
		<PickupFrame
			footer={
				<Button
					label={t("dismissal.start.submit")}
					icon="car"
					disabled={childIds.length === 0}
					requiresNetwork
					onPress={startPickup}
				/>
			}
		>
			{header}
			{schoolId !== undefined && <SchoolDismissalCard schoolId={schoolId} />}
			<SectionHeader title={t("dismissal.start.question")} />
			<RowGroup>{familyChildren.map(renderChildRow)}</RowGroup>
			<RecentPickups />
		</PickupFrame>
	)
}
