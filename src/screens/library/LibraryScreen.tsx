import type { ReactElement } from "react"
import { ChildPicker } from "../../components/family/ChildPicker"
import { SelectedChildGate } from "../../components/family/SelectedChildGate"
import { BookCatalogue } from "../../components/library/BookCatalogue"
import { BookGridSkeleton } from "../../components/library/BookGridRow"
import { OpenLoansSection } from "../../components/library/OpenLoansSection"
import { Screen } from "../../components/ui/Screen"
import { SectionHeader } from "../../components/ui/SectionHeader"
import { useLocale } from "../../hooks/useLocale"

export function LibraryScreen(): ReactElement {
	const { t } = useLocale()
	return (
		<SelectedChildGate title={t("library.title")} requiresEnrollment skeleton={<BookGridSkeleton />}>
			{(child) => (
				<Screen title={t("library.title")} isScrollable={false}>
					<BookCatalogue
						schoolId={child.schoolId}
						header={<ChildPicker />}
						featuredContent={
							<>
								<OpenLoansSection child={child} />
								<SectionHeader title={t("library.browse")} />
							</>
						}
					/>
				</Screen>
			)}
		</SelectedChildGate>
	)
}
