import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { ShortcutGrid } from "../ui/ShortcutGrid"

const SHORTCUTS = [
	{ name: "rewards", illustration: "wrappedGift", screen: "Rewards" },
	{ name: "certificates", illustration: "trophy", screen: "Certificates" },
	{ name: "academics", illustration: "graduationCap", screen: "Academics" },
	{ name: "library", illustration: "books", screen: "Library" },
	{ name: "cafeteria", illustration: "sandwich", screen: "Store" },
	{ name: "pickup", illustration: "automobile", screen: "Pickup" },
	{ name: "classes", illustration: "laptop", screen: "Classes" },
	{ name: "events", illustration: "partyPopper", screen: "Events" },
] as const

export function FamilyShortcuts(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	return (
		<ShortcutGrid
			shortcuts={SHORTCUTS.map(({ name, illustration, screen }) => ({
				label: t(`home.shortcuts.${name}`),
				illustration,
				onPress: () => navigation.navigate(screen),
			}))}
		/>
	)
}
