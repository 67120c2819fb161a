import type { Child } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useRecentBehaviourNotes } from "../../hooks/academics/useRecentBehaviourNotes"
import { useLatestAnnouncements } from "../../hooks/notifications/useAnnouncements"
import { combineResults, mapResult } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { BehaviourNoteRow } from "../academics/BehaviourNoteRow"
import { AnnouncementRow } from "../notifications/AnnouncementRow"
import { EmptyState } from "../ui/EmptyState"
import { QueryView } from "../ui/QueryView"
import { RowGroup } from "../ui/RowGroup"
import { SectionHeader } from "../ui/SectionHeader"

/** The latest announcements and behaviour notes, newest first. */
export function SchoolNews({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const news = mapResult(
		combineResults({ notes: useRecentBehaviourNotes(child), announcements: useLatestAnnouncements(child) }),
		({ notes, announcements }) =>
			[...notes, ...announcements].sort(
				(first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
			),
	)

	return (
		<>
			<SectionHeader
				title={t("home.fromSchool")}
				action={{
					label: t("notifications.announcements.title"),
					onPress: () => navigation.navigate("Announcements"),
				}}
			/>
			<QueryView
				result={news}
				isCompact
				empty={
					<EmptyState
						isCompact
						illustration="megaphone"
						title={t("notifications.emptyTitle")}
						message={t("notifications.announcements.emptyFamilyMessage")}
					/>
				}
			>
				{(items) => (
					<RowGroup>
						{items.map((item) =>
							"audience" in item ? (
								<AnnouncementRow key={item.id} announcement={item} />
							) : (
								<BehaviourNoteRow
									key={item.id}
									note={item}
									timeZone={child.timeZone}
									onPress={() => navigation.navigate("Academics", { section: "behaviour" })}
								/>
							),
						)}
					</RowGroup>
				)}
			</QueryView>
		</>
	)
}
