import { MAX_LINE_QUANTITY } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { useLanguage } from "../../hooks/useLocale"
import { ListRow } from "../ui/ListRow"
import { Stepper } from "../ui/Stepper"
import { IllustrationTile } from "../ui/Tile"
import { AllergenWarning } from "./AllergenWarning"
import type { CartItemProps } from "./cartItemProps"
import { Price } from "./Price"

type Props = CartItemProps & { canOrder: boolean }

export const DishRow = memo(function DishRow({
	item,
	currency,
	childAllergens,
	quantity,
	onChangeQuantity,
	canOrder,
}: Props): ReactElement {
	const name = item.name[useLanguage()]

	return (
		<ListRow
			leading={<IllustrationTile name={item.illustration} />}
			title={name}
			subtitle={
				<>
					<Price
						amountMinor={item.priceMinor}
						currency={currency}
						bold={false}
						size="small"
						color="textSecondary"
					/>
					<AllergenWarning items={[item]} childAllergens={childAllergens} />
				</>
			}
			action={
				canOrder && (
					<Stepper
						label={name}
						value={quantity}
						max={MAX_LINE_QUANTITY}
						onChange={(qty) => onChangeQuantity(item.id, qty)}
					/>
				)
			}
		/>
	)
})
