import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { CardInputPanel } from "../../components/purchases/CardInputPanel"
import { type Customer, SaleEntry } from "../../components/purchases/SaleEntry"
import { StudentSearch } from "../../components/school/StudentSearch"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { Screen } from "../../components/ui/Screen"
import { ShortcutGrid } from "../../components/ui/ShortcutGrid"
import { SummarySkeleton } from "../../components/ui/SummarySkeleton"
import { useCardInput } from "../../hooks/purchases/useCardInput"
import { useCatalogue } from "../../hooks/purchases/useCatalogue"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useStaffUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"

const SHORTCUTS = [
	{ routeName: "UncollectedPurchases", labelKey: "purchases.handOver.title", illustration: "shoppingBags" },
	{ routeName: "MealService", labelKey: "purchases.meals.title", illustration: "bentoBox" },
	{ routeName: "DaySales", labelKey: "purchases.daySales.title", illustration: "receipt" },
	{ routeName: "StoreItems", labelKey: "purchases.catalogue.store.title", illustration: "basket" },
	{ routeName: "WeeklyMenu", labelKey: "purchases.catalogue.meal.title", illustration: "spiralCalendar" },
	{ routeName: "StudentCards", labelKey: "purchases.card.listTitle", illustration: "identificationCard" },
] as const

export function SalesScreen(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const catalogueResult = useCatalogue(useStaffUser().schoolId)
	const [customer, setCustomer] = useState<Customer | null>(null)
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

	const shortcuts = SHORTCUTS.map(({ routeName, labelKey, illustration }) => ({
		label: t(labelKey),
		illustration,
		onPress: () => navigation.navigate(routeName),
	}))

	return (
		<Screen title={t("purchases.sale.tab")} offlineMessage={t("purchases.sale.offline")}>
			<CardInputPanel
				cardInput={cardInput}
				nameSearch={<StudentSearch onSelect={(student) => setCustomer({ student, cardNumber: null })} />}
			/>
			{cardInput.mode !== "name" && <ShortcutGrid shortcuts={shortcuts} />}
		</Screen>
	)
}
