import { type Child, getFirstName } from "@najma/domain"
import type { ReactElement } from "react"
import { useChildren } from "../../hooks/family/useChildren"
import { useLocale } from "../../hooks/useLocale"
import { AttendanceTile } from "../academics/AttendanceTile"
import { AttendanceWeekStrip } from "../academics/AttendanceWeekStrip"
import { VerifyEmailNotice } from "../auth/VerifyEmailNotice"
import { PickupTile } from "../dismissal/PickupTile"
import { ApprovalQueueCard } from "../tasks/ApprovalQueueCard"
import { TasksTile } from "../tasks/TasksTile"
import { TodayTasksSection } from "../tasks/TodayTasksSection"
import { Grid } from "../ui/Grid"
import { Notice } from "../ui/Notice"
import { SectionHeader } from "../ui/SectionHeader"
import { WalletTile } from "../wallet/WalletTile"
import { BirthdayCard } from "./BirthdayCard"
import { ChildStrip } from "./ChildStrip"
import { FamilyShortcuts } from "./FamilyShortcuts"
import { SchoolNews } from "./SchoolNews"

function EnrollmentNotice({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const name = getFirstName(child.name)
	if (child.enrollmentStatus !== "pending")
		return <Notice tone="orange" icon="school" message={t("home.enrollment.inactive", { name })} />
	return (
		<>
			<Notice icon="hourglass" message={t("home.enrollment.pending", { name })} />
			<VerifyEmailNotice />
		</>
	)
}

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
			{!isEnrolled && <EnrollmentNotice child={child} />}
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
