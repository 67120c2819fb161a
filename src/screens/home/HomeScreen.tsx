import type { ReactElement } from "react"
import { NoChildrenState } from "../../components/family/NoChildrenState"
import { Dashboard } from "../../components/home/Dashboard"
import { Greeting } from "../../components/home/Greeting"
import { NotificationBell } from "../../components/notifications/NotificationBell"
import { Grid } from "../../components/ui/Grid"
import { Row } from "../../components/ui/Layout"
import { QueryView } from "../../components/ui/QueryView"
import { Screen } from "../../components/ui/Screen"
import { SkeletonBlock } from "../../components/ui/Skeleton"
import { useSelectedChild } from "../../hooks/family/useChildren"
import { useLocale } from "../../hooks/useLocale"

function DashboardSkeleton(): ReactElement {
	return (
		<>
			<Row>
				{[0, 1, 2].map((index) => (
					<SkeletonBlock key={index} height={56} width={56} radius="pill" />
				))}
			</Row>
			<SkeletonBlock height={104} />
			<Grid columnCount={2} gap="sm">
				{[0, 1, 2, 3].map((index) => (
					<SkeletonBlock key={index} height={64} />
				))}
			</Grid>
			<SkeletonBlock height={204} />
		</>
	)
}

export function HomeScreen(): ReactElement {
	const { t } = useLocale()
	const result = useSelectedChild()
	return (
		<Screen
			title={<Greeting timeZone={result.data?.timeZone} isFirstRun={result.data === null} />}
			offlineMessage={t("tasks.queue.offlineMessage")}
			headerActions={<NotificationBell />}
		>
			<QueryView result={result} skeleton={<DashboardSkeleton />}>
				{(child) => (child ? <Dashboard child={child} /> : <NoChildrenState />)}
			</QueryView>
		</Screen>
	)
}
