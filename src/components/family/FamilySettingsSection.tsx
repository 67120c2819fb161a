import { type Child, MAX_CHILDREN_PER_FAMILY } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { memo, type ReactElement } from "react"
import { useChildren } from "../../hooks/family/useChildren"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { SubscriptionSettingsRow } from "../subscription/SubscriptionSettingsRow"
import { Avatar } from "../ui/Avatar"
import { ListRow } from "../ui/ListRow"
import { QueryView } from "../ui/QueryView"
import { RowGroup } from "../ui/RowGroup"
import { SectionHeader } from "../ui/SectionHeader"
import { IconTile } from "../ui/Tile"
import { EnrollmentPill } from "./EnrollmentPill"
import { LeaveFamilyRow } from "./LeaveFamilyRow"

const ChildRow = memo(function ChildRow({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const isEnrolled = child.enrollmentStatus === "confirmed"
	return (
		<ListRow
			title={child.name}
			subtitle={
				isEnrolled ? (
					t("common.grade", { grade: child.grade })
				) : (
					<EnrollmentPill status={child.enrollmentStatus} />
				)
			}
			leading={<Avatar person={child} size={40} />}
			onPress={() => navigation.navigate("ChildDetail", { childId: child.id })}
		/>
	)
})

export function FamilySettingsSection(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const isOwner = useCurrentUser().role === "parent"
	const childrenResult = useChildren()

	return (
		<>
			<SectionHeader title={t("family.settings.family")} />
			<QueryView result={childrenResult} isCompact>
				{(children) => (
					<RowGroup>
						{children.map((child) => (
							<ChildRow key={child.id} child={child} />
						))}
						{isOwner && children.length < MAX_CHILDREN_PER_FAMILY && (
							<ListRow
								title={t("family.addChild.title")}
								leading={<IconTile name="add" tone="pink" />}
								onPress={() => navigation.navigate("AddChild")}
							/>
						)}
						{isOwner && (
							<ListRow
								title={t("family.guardians.title")}
								subtitle={t("family.guardians.hint")}
								leading={<IconTile name="people" tone="violet" />}
								onPress={() => navigation.navigate("Guardians")}
							/>
						)}
						{isOwner ? <SubscriptionSettingsRow /> : <LeaveFamilyRow />}
					</RowGroup>
				)}
			</QueryView>
		</>
	)
}
