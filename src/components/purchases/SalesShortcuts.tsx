import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { Chip, ScrollRow } from "../ui/Chip"
import { Illustration } from "../ui/Illustration"
import { ShortcutGrid } from "../ui/ShortcutGrid"

const SHORTCUTS = [
	{ routeName: "UncollectedPurchases", labelKey: "purchases.handOver.title", illustration: "shoppingBags" },
	{ routeName: "MealService", labelKey: "purchases.meals.title", illustration: "bentoBox" },
	{ routeName: "DaySales", labelKey: "purchases.daySales.title", illustration: "receipt" },
	{ routeName: "StoreItems", labelKey: "purchases.catalogue.store.title", illustration: "basket" },
	{ routeName: "WeeklyMenu", labelKey: "purchases.catalogue.meal.title", illustration: "spiralCalendar" },
	{ routeName: "StudentCards", labelKey: "purchases.card.listTitle", illustration: "identificationCard" },
] as const

/** The clerk's other screens. `isCompact` draws one row of chips, which leaves room for a list below. */
export function SalesShortcuts({ isCompact = false }: { isCompact?: boolean }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const shortcuts = SHORTCUTS.map(({ routeName, labelKey, illustration }) => ({
		label: t(labelKey),
		illustration,
		onPress: () => navigation.navigate(routeName),
	}))

	if (!isCompact) return <ShortcutGrid shortcuts={shortcuts} />
	return (
		<ScrollRow>
			{shortcuts.map(({ label, illustration, onPress }) => (
				<Chip
					key={label}
					label={label}
					leading={
						<View style={styles.illustration}>
							<Illustration name={illustration} size={22} />
						</View>
					}
					onPress={onPress}
				/>
			))}
		</ScrollRow>
	)
}

const styles = StyleSheet.create({ illustration: { marginStart: theme.spacing.sm } })
