import type { Loan } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { StudentRecordRow } from "../school/StudentRecordRow"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { Column } from "../ui/Layout"
import { DueDatePill } from "./DueDatePill"

type Props = { loan: Loan; onSelect: (loan: Loan) => void }

/** An open loan as the librarian sees it. */
export const DeskLoanRow = memo(function DeskLoanRow({ loan, onSelect }: Props): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const { id: loanId, title } = loan

	async function returnBook(): Promise<void> {
		await callFunction("returnBook", { loanId })
		showSuccessToast(t("library.desk.returned", { title }))
	}

	return (
		<StudentRecordRow
			childId={loan.childId}
			renderSubtitle={() => (
				<Column gap="xs" align="flex-start" style={styles.details}>
					<AppText size="small" color="textSecondary" numberOfLines={2}>
						{title}
					</AppText>
					<DueDatePill loan={loan} />
				</Column>
			)}
			action={
				<Button
					key={loanId}
					label={t("library.desk.return")}
					accessibilityLabel={t("library.desk.returnLabel", { title })}
					variant="secondary"
					size="small"
					requiresNetwork
					onPress={returnBook}
				/>
			}
			onPress={() => onSelect(loan)}
		/>
	)
})

const styles = StyleSheet.create({ details: { alignSelf: "stretch" } })
