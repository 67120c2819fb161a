import { getFirstName, getStoreItems, type Student } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCart } from "../../hooks/purchases/useCart"
import type { Catalogue } from "../../hooks/purchases/useCatalogue"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useMoneyFormat } from "../../hooks/wallet/useMoneyFormat"
import { Button } from "../ui/Button"
import { Grid } from "../ui/Grid"
import { IconButton } from "../ui/IconButton"
import { Screen } from "../ui/Screen"
import { Sheet } from "../ui/Sheet"
import { CartFooter } from "./CartFooter"
import { EmptyCatalogueState } from "./EmptyCatalogueState"
import { SaleItemTile } from "./SaleItemTile"
import { SaleStudentCard } from "./SaleStudentCard"
import { UncollectedOrders } from "./UncollectedOrders"

/** `cardNumber` is null for a student found by name. */
export type Customer = { student: Student; cardNumber: string | null }

type Props = { customer: Customer; catalogue: Catalogue; onClose: () => void }

/** The whole screen of one sale, from the first item to the charge. */
export function SaleEntry({
	customer: { student, cardNumber },
	catalogue: { school, items },
	onClose,
}: Props): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const formatDisplayMoney = useMoneyFormat()
	const storeItems = getStoreItems(items)
	const cart = useCart(storeItems)
	const [isAwaiting, setIsAwaiting] = useState(false)
	const name = getFirstName(student.name)

	async function chargeStudent(): Promise<void> {
		const { status, totalMinor } = await cart.submitCart((request) =>
			callFunction("recordNfcSale", {
				...request,
				childId: student.id,
				familyId: student.familyId,
				cardNumber,
			}),
		)
		if (status !== "completed") return setIsAwaiting(true)
		showSuccessToast(
			t("purchases.sale.charged", { name, total: formatDisplayMoney(totalMinor, school.currency) }),
		)
		onClose()
	}

	return (
		<Screen
			title={t("purchases.sale.title")}
			headerActions={
				<IconButton icon="close" accessibilityLabel={t("purchases.sale.cancel")} onPress={onClose} />
			}
			offlineMessage={t("purchases.sale.offline")}
			footer={
				<CartFooter
					cart={cart}
					currency={school.currency}
					childAllergens={student.allergens}
					submitLabel={t("purchases.sale.charge", { name })}
					onSubmit={chargeStudent}
				/>
			}
		>
			<SaleStudentCard student={student} />
			<UncollectedOrders school={school} childId={student.id} />
			{storeItems.length === 0 && <EmptyCatalogueState kind="store" />}
			<Grid columnCount={3} gap="sm">
				{storeItems.map((item) => (
					<SaleItemTile
						key={item.id}
						item={item}
						currency={school.currency}
						childAllergens={student.allergens}
						quantity={cart.getQuantity(item.id)}
						onChangeQuantity={cart.setQuantity}
					/>
				))}
			</Grid>
			<Sheet
				isVisible={isAwaiting}
				illustration="hourglassNotDone"
				title={t("purchases.sale.awaitingTitle")}
				message={t("purchases.sale.awaitingMessage", { name })}
				onClose={onClose}
			>
				<Button label={t("purchases.sale.next")} onPress={onClose} />
			</Sheet>
		</Screen>
	)
}
