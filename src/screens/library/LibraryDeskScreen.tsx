import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { BookCatalogue } from "../../components/library/BookCatalogue"
import { BookGridSkeleton } from "../../components/library/BookGridRow"
import { DeskLoanList } from "../../components/library/DeskLoanList"
import { IconButton } from "../../components/ui/IconButton"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { Screen } from "../../components/ui/Screen"
import { SegmentedTabs } from "../../components/ui/SegmentedTabs"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useLocale } from "../../hooks/useLocale"

const TABS = ["books", "open", "overdue"] as const

export function LibraryDeskScreen({
	route,
}: StaticScreenProps<{ tab: (typeof TABS)[number] } | undefined>): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const result = useStaffSchool()
	const selectedTab = TABS.find((tab) => tab === route.params?.tab) ?? "books"

	const tabs = (
		<SegmentedTabs
			tabs={TABS.map((value) => ({ value, label: t(`library.desk.tabs.${value}`) }))}
			selectedValue={selectedTab}
			onSelect={(tab) => navigation.navigate("LibraryDesk", { tab })}
		/>
	)

	return (
		<QueryScreen title={t("library.title")} result={result} skeleton={<BookGridSkeleton />}>
			{(school) => (
				<Screen
					title={t("library.title")}
					headerActions={
						<IconButton
							icon="add"
							variant="primary"
							accessibilityLabel={t("library.form.addTitle")}
							onPress={() => navigation.navigate("AddBook")}
						/>
					}
					isScrollable={false}
				>
					{selectedTab === "books" ? (
						<BookCatalogue schoolId={school.id} header={tabs} />
					) : (
						<DeskLoanList school={school} filter={selectedTab} header={tabs} />
					)}
				</Screen>
			)}
		</QueryScreen>
	)
}
