import { MAX_LINE_QUANTITY } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Card } from "../ui/Card"
import { IconButton } from "../ui/IconButton"
import { Illustration } from "../ui/Illustration"
import { AllergenWarning } from "./AllergenWarning"
import type { CartItemProps } from "./cartItemProps"
import { Price } from "./Price"

/** Each tap adds one of the item to the sale. */
export const SaleItemTile = memo(function SaleItemTile({
	item,
	currency,
	childAllergens,
	quantity,
	onChangeQuantity,
}: CartItemProps): ReactElement {
	const { t, language } = useLocale()
	const label = item.name[language]

	return (
		<>
			<Card
				style={[styles.tile, quantity > 0 && styles.selected]}
				onPress={() => onChangeQuantity(item.id, Math.min(quantity + 1, MAX_LINE_QUANTITY))}
			>
				<Illustration name={item.illustration} size={40} />
				<AppText bold size="small" align="center" numberOfLines={2}>
					{label}
				</AppText>
				<Price
					amountMinor={item.priceMinor}
					currency={currency}
					bold={false}
					size="caption"
					color="textSecondary"
					align="center"
				/>
				<AllergenWarning items={[item]} childAllergens={childAllergens} align="center" />
				{quantity > 0 && (
					<View style={styles.quantity}>
						<AppText bold size="small" color="textInverse" align="center" aria-live="polite">
							{quantity}
						</AppText>
					</View>
				)}
			</Card>
			{quantity > 0 && (
				<View style={styles.decrease}>
					<IconButton
						icon="remove-circle"
						variant="link"
						accessibilityLabel={t("common.field.decrease", { label })}
						onPress={() => onChangeQuantity(item.id, quantity - 1)}
					/>
				</View>
			)}
		</>
	)
})

const styles = StyleSheet.create({
	tile: {
		flexGrow: 1,
		alignItems: "center",
		gap: 2,
		paddingHorizontal: theme.spacing.xs,
		paddingVertical: theme.spacing.md,
		borderRadius: theme.radius.button,
		borderWidth: 2,
		borderColor: theme.colors.surface,
	},
	selected: { borderColor: theme.colors.accent, backgroundColor: theme.tones.pink.fill },
	quantity: {
		position: "absolute",
		top: theme.spacing.xs,
		end: theme.spacing.xs,
		minWidth: 24,
		minHeight: 24,
		justifyContent: "center",
		borderRadius: theme.radius.pill,
		backgroundColor: theme.colors.primary,
	},
	decrease: { position: "absolute", top: -theme.spacing.xs, start: -theme.spacing.xs },
})
