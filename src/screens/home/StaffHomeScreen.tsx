import { joinDetails } from "@najma/domain"
import type { ReactElement } from "react"
import { AcademicsWorkRows } from "../../components/academics/AcademicsWorkRows"
import { ChatWorkRows } from "../../components/chat/ChatWorkRows"
import { DismissalWorkRows } from "../../components/dismissal/DismissalWorkRows"
import { EventsWorkRows } from "../../components/events/EventsWorkRows"
import { Greeting } from "../../components/home/Greeting"
import { SchoolCard } from "../../components/home/SchoolCard"
import { StaffAnnouncements } from "../../components/home/StaffAnnouncements"
import { LibraryWorkRows } from "../../components/library/LibraryWorkRows"
import { NotificationBell } from "../../components/notifications/NotificationBell"
import { PurchasesWorkRows } from "../../components/purchases/PurchasesWorkRows"
import { SchoolWorkRows } from "../../components/school/SchoolWorkRows"
import { Screen } from "../../components/ui/Screen"
import { SectionHeader } from "../../components/ui/SectionHeader"
import { WalletWorkRows } from "../../components/wallet/WalletWorkRows"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"

export function StaffHomeScreen(): ReactElement {
	const { t } = useLocale()
	const { schoolId, permissions } = useStaffUser()
	const { data: school } = useStaffSchool()
	const permissionNames = permissions.map((permission) => t(`school.permissions.${permission}`))

	return (
		<Screen title={<Greeting timeZone={school?.timeZone} />} headerActions={<NotificationBell />}>
			<SchoolCard schoolId={schoolId} caption={joinDetails(...permissionNames)} />
			<SectionHeader title={t("home.todaysWork")} />
			<AcademicsWorkRows />
			<PurchasesWorkRows />
			<DismissalWorkRows />
			<LibraryWorkRows />
			<SchoolWorkRows />
			<ChatWorkRows />
			<WalletWorkRows />
			<EventsWorkRows />
			<StaffAnnouncements />
		</Screen>
	)
}
