import { type Child, formatDate, getFirstName } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { BirthdayCard } from "../../components/home/BirthdayCard"
import { NotificationBell } from "../../components/notifications/NotificationBell"
import { ChildDayTasks } from "../../components/tasks/ChildDayTasks"
import { FailedSubmissions } from "../../components/tasks/FailedSubmissions"
import { MyStarsCard } from "../../components/tasks/MyStarsCard"
import { AppText } from "../../components/ui/AppText"
import { Avatar } from "../../components/ui/Avatar"
import { Column, Row } from "../../components/ui/Layout"
import { ListRow } from "../../components/ui/ListRow"
import { Pill } from "../../components/ui/Pill"
import { RowGroup } from "../../components/ui/RowGroup"
import { Screen } from "../../components/ui/Screen"
import { SummarySkeleton } from "../../components/ui/SummarySkeleton"
import { IllustrationTile } from "../../components/ui/Tile"
import { useIsNarrow } from "../../hooks/useIsNarrow"
import { useLocale } from "../../hooks/useLocale"
import { useToday } from "../../hooks/useNow"

function ChildGreeting({ child }: { child: Child }): ReactElement {
	const { t, language } = useLocale()
	const today = useToday(child.timeZone)
	return (
		<Row gap="sm">
			<Avatar person={child} size={52} hasRing />
			<Column fill>
				<AppText size="small" color="textSecondary" numberOfLines={1}>
					{formatDate(today, language, "weekday")}
				</AppText>
				<AppText role="heading" bold size="title" numberOfLines={1} adjustsFontSizeToFit>
					{t("tasks.child.greeting", { name: getFirstName(child.name) })}
				</AppText>
			</Column>
		</Row>
	)
}

function ChildToday({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const isStreakInHeader = !useIsNarrow()
	const dayCountText = t("common.days", { count: child.streakDayCount })
	const streakLabel = t("tasks.child.streak", { days: dayCountText })
	const streakPill = child.streakDayCount > 0 && (
		<Pill
			size="large"
			tone="orange"
			illustration="fire"
			label={isStreakInHeader ? dayCountText : streakLabel}
			accessibilityLabel={streakLabel}
		/>
	)

	return (
		<Screen
			title={<ChildGreeting child={child} />}
			offlineMessage={t("tasks.child.offlineMessage")}
			headerActions={
				<>
					{isStreakInHeader && streakPill}
					<NotificationBell />
				</>
			}
		>
			{!isStreakInHeader && streakPill}
			<BirthdayCard child={child} />
			<MyStarsCard child={child} />
			<FailedSubmissions />
			<ChildDayTasks child={child} />
			<RowGroup>
				<ListRow
					title={t("tasks.child.myTasks")}
					subtitle={t("tasks.child.myTasksHint")}
					leading={<IllustrationTile name="spiralCalendar" />}
					onPress={() => navigation.navigate("ChildTasks")}
				/>
			</RowGroup>
		</Screen>
	)
}

export function TodayScreen(): ReactElement {
	const { t } = useLocale()
	return (
		<SelectedChildGate title={t("common.today")} skeleton={<SummarySkeleton />}>
			{(child) => <ChildToday child={child} />}
		</SelectedChildGate>
	)
}
