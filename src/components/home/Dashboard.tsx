import type { Child } from "@najma/domain"
import type { ReactElement } from "react"
import { useChildren } from "../../hooks/family/useChildren"
import { useLocale } from "../../hooks/useLocale"
import { AttendanceTile } from "../academics/AttendanceTile"
import { AttendanceWeekStrip } from "../academics/AttendanceWeekStrip"
import { PickupTile } from "../dismissal/PickupTile"
import { EnrollmentNotice } from "../family/EnrollmentNotice"
import { ApprovalQueueCard } from "../tasks/ApprovalQueueCard"
import { TasksTile } from "../tasks/TasksTile"
import { TodayTasksSection } from "../tasks/TodayTasksSection"
import { Grid } from "../ui/Grid"
import { SectionHeader } from "../ui/SectionHeader"
import { WalletTile } from "../wallet/WalletTile"
import { BirthdayCard } from "./BirthdayCard"
import { ChildStrip } from "./ChildStrip"
import { FamilyShortcuts } from "./FamilyShortcuts"
import { SchoolNews } from "./SchoolNews"

export function Dashboard({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const { data: familyChildren = [] } = useChildren()
	const isEnrolled = child.enrollmentStatus === "confirmed"

	return (
		<>
			<ChildStrip familyChildren={familyChildren} selectedChildId={child.id} />
			{familyChildren.map((familyChild) => (
				<BirthdayCard key={familyChild.id} child={familyChild} />
			))}
			<ApprovalQueueCard />
			<EnrollmentNotice child={child} />
			<Grid columnCount={2} gap="sm">
				<TasksTile child={child} />
				<AttendanceTile child={child} />
				<WalletTile child={child} />
				<PickupTile child={child} />
			</Grid>
			<FamilyShortcuts />
			{isEnrolled && <SchoolNews child={child} />}
			<TodayTasksSection child={child} />
			{isEnrolled && <SectionHeader title={t("home.thisWeek")} />}
			<AttendanceWeekStrip child={child} />
		</>
	)
}
