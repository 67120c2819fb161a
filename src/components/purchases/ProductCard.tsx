import { MAX_LINE_QUANTITY } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import { illustrations } from "../../helpers/illustrations"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { Card } from "../ui/Card"
import { Illustration } from "../ui/Illustration"
import { Column } from "../ui/Layout"
import { Stepper } from "../ui/Stepper"
import { AllergenWarning } from "./AllergenWarning"
import type { CartItemProps } from "./cartItemProps"
import { Price } from "./Price"

export const ProductCard = memo(function ProductCard({
	item,
	currency,
	childAllergens,
	quantity,
	onChangeQuantity,
}: CartItemProps): ReactElement {
	const { t, language } = useLocale()
	const [, tone] = illustrations[item.illustration]
	const label = item.name[language]

	return (
		<Card style={[styles.card, quantity > 0 && styles.selected]}>
			<Column align="center" style={[styles.picture, { backgroundColor: theme.tones[tone].fill }]}>
				<Illustration name={item.illustration} size={56} />
			</Column>
			<Column style={styles.text}>
				<AppText bold numberOfLines={2}>
					{label}
				</AppText>
				<Price amountMinor={item.priceMinor} currency={currency} size="small" color="textSecondary" />
				<AllergenWarning items={[item]} childAllergens={childAllergens} />
			</Column>
			{quantity === 0 ? (
				<Button
					label={t("common.add")}
					accessibilityLabel={t("common.field.increase", { label })}
					icon="add"
					variant="secondary"
					size="small"
					onPress={() => onChangeQuantity(item.id, 1)}
				/>
			) : (
				<Column align="center" style={styles.stepper}>
					<Stepper
						label={label}
						value={quantity}
						max={MAX_LINE_QUANTITY}
						onChange={(qty) => onChangeQuantity(item.id, qty)}
					/>
				</Column>
			)}
		</Card>
	)
})

const styles = StyleSheet.create({
	card: {
		flexGrow: 1,
		gap: theme.spacing.sm,
		padding: theme.spacing.sm,
		borderWidth: 2,
		borderColor: theme.colors.surface,
	},
	selected: { borderColor: theme.colors.accent },
	picture: { padding: theme.spacing.lg, borderRadius: theme.radius.field },
	text: { flexGrow: 1, paddingHorizontal: theme.spacing.xs },
	stepper: { borderRadius: theme.radius.field, backgroundColor: theme.tones.pink.fill },
})
