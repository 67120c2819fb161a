import { type CurrencyCode, formatMoney, getSuggestedAmounts, type Student } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { StudentSearch } from "../../components/school/StudentSearch"
import { AppText } from "../../components/ui/AppText"
import { QueryView } from "../../components/ui/QueryView"
import { Screen } from "../../components/ui/Screen"
import { type AmountRequest, AmountSheet } from "../../components/wallet/AmountSheet"
import { showSuccessToast } from "../../helpers/toasts"
import { useStaffSchool } from "../../hooks/school/useSchool"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"

type SheetProps = { student: Student; currency: CurrencyCode; onClose: () => void }

function CashDepositSheet({ student, currency, onClose }: SheetProps): ReactElement {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()

	async function recordDeposit({ requestId, amountMinor }: AmountRequest): Promise<void> {
		await callFunction("recordCashDeposit", { requestId, childId: student.id, amountMinor })
		showSuccessToast(
			t("wallet.office.depositRecorded", { amount: formatMoney(amountMinor, currency, language) }),
		)
		onClose()
		navigation.goBack()
	}

	return (
		<AmountSheet
			title={t("wallet.office.depositTitle", { name: student.name })}
			message={t("wallet.office.depositMessage")}
			currency={currency}
			suggestedAmounts={getSuggestedAmounts(currency, "topUp")}
			submitLabel={t("wallet.office.addToWallet")}
			onSubmit={recordDeposit}
			onClose={onClose}
		/>
	)
}

export function CashDepositScreen(): ReactElement {
	const { t } = useLocale()
	const school = useStaffSchool()
	const [student, setStudent] = useState<Student | null>(null)

	return (
		<Screen title={t("wallet.office.recordDeposit")}>
			<QueryView result={school}>
				{({ currency }) => (
					<>
						<AppText color="textSecondary">{t("wallet.office.findStudent")}</AppText>
						<StudentSearch onSelect={setStudent} />
						{student && (
							<CashDepositSheet student={student} currency={currency} onClose={() => setStudent(null)} />
						)}
					</>
				)}
			</QueryView>
		</Screen>
	)
}
