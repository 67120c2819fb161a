import type { Allergen, CurrencyCode } from "@najma/domain"
import type { ReactElement } from "react"
import type { Cart } from "../../hooks/purchases/useCart"
import { useMoneyFormat } from "../../hooks/wallet/useMoneyFormat"
import { Button } from "../ui/Button"
import { AllergenNotice } from "./AllergenWarning"

type Props = {
	cart: Cart
	currency: CurrencyCode
	childAllergens: Allergen[]
	submitLabel: string
	onSubmit: () => Promise<void>
}

export function CartFooter({ cart, currency, childAllergens, submitLabel, onSubmit }: Props): ReactElement {
	const formatDisplayMoney = useMoneyFormat()
	return (
		<>
			<AllergenNotice items={cart.lines} childAllergens={childAllergens} />
			<Button
				label={submitLabel}
				detail={formatDisplayMoney(cart.totalMinor, currency)}
				disabled={cart.lines.length === 0}
				requiresNetwork
				onPress={onSubmit}
			/>
		</>
	)
}
