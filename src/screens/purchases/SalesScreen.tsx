import type { Student } from "@najma/domain"
import { type ReactElement, useCallback, useState } from "react"
import { CardInputPanel } from "../../components/purchases/CardInputPanel"
import { type Customer, SaleEntry } from "../../components/purchases/SaleEntry"
import { SalesShortcuts } from "../../components/purchases/SalesShortcuts"
import { StudentSearch } from "../../components/school/StudentSearch"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { Screen } from "../../components/ui/Screen"
import { SummarySkeleton } from "../../components/ui/SummarySkeleton"
import { useCardInput } from "../../hooks/purchases/useCardInput"
import { useCatalogue } from "../../hooks/purchases/useCatalogue"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"

export function SalesScreen(): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const catalogueResult = useCatalogue(useStaffUser().schoolId)
	const [customer, setCustomer] = useState<Customer | null>(null)
	const selectStudent = useCallback((student: Student) => setCustomer({ student, cardNumber: null }), [])
	const cardInput = useCardInput({
		isEnabled: customer === null,
		async onCardNumber(cardNumber) {
			setCustomer({ student: await callFunction("findCardHolder", { cardNumber }), cardNumber })
		},
	})

	if (customer) {
		return (
			<QueryScreen title={t("purchases.sale.title")} result={catalogueResult} skeleton={<SummarySkeleton />}>
				{(catalogue) => (
					<SaleEntry
						key={customer.student.id}
						customer={customer}
						catalogue={catalogue}
						onClose={() => setCustomer(null)}
					/>
				)}
			</QueryScreen>
		)
	}

	return (
		<Screen title={t("purchases.sale.tab")} offlineMessage={t("purchases.sale.offline")}>
			<CardInputPanel
				cardInput={cardInput}
				nameSearch={
					<>
						<SalesShortcuts isCompact />
						<StudentSearch onSelect={selectStudent} />
					</>
				}
			/>
			{cardInput.mode !== "name" && <SalesShortcuts />}
		</Screen>
	)
}
