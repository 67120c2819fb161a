import { type Child, queryChildOpenLoans } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useLiveQuery } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { ListRow } from "../ui/ListRow"
import { QueryView } from "../ui/QueryView"
import { RowGroup } from "../ui/RowGroup"
import { SectionHeader } from "../ui/SectionHeader"
import { IllustrationTile } from "../ui/Tile"
import { LoanRow } from "./LoanRow"

export function OpenLoansSection({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const result = useLiveQuery(queryChildOpenLoans(child.familyId, child.id))

	return (
		<>
			<SectionHeader
				title={t("library.openLoans.title")}
				action={{ label: t("library.history.title"), onPress: () => navigation.navigate("ReadingHistory") }}
			/>
			<QueryView isCompact result={result}>
				{(loans) => (
					<RowGroup>
						{loans.length === 0 && (
							<ListRow
								leading={<IllustrationTile name="openBook" />}
								title={t("library.openLoans.emptyTitle")}
								subtitle={t("library.openLoans.emptyMessage")}
							/>
						)}
						{loans.map((loan) => (
							<LoanRow key={loan.id} loan={loan} />
						))}
					</RowGroup>
				)}
			</QueryView>
		</>
	)
}
