import { formatFirstNames, getPicker, type PickupGroup } from "@najma/domain"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { Avatar } from "../ui/Avatar"
import { Chip, ScrollRow } from "../ui/Chip"

/** The selection value of a pickup that has not started. */
export const NEW_PICKUP = "new"

type Props = {
	groups: PickupGroup[]
	canStartAnother: boolean
	/** A group's id, or NEW_PICKUP. */
	selection: string
	onSelect: (selection: string) => void
}

/** Chips for a family with several pickups at once. It renders nothing when there is no choice. */
export function PickupSwitcher({ groups, canStartAnother, selection, onSelect }: Props): ReactElement | null {
	const { t } = useLocale()
	const optionCount = groups.length + (canStartAnother ? 1 : 0)
	if (optionCount < 2) return null

	return (
		<ScrollRow>
			{groups.map((group) => (
				<Chip
					key={group.id}
					role="radio"
					label={formatFirstNames(group.children, t)}
					leading={<Avatar person={getPicker(group, t)} size={32} />}
					isSelected={selection === group.id}
					onPress={() => onSelect(group.id)}
				/>
			))}
			{canStartAnother && (
				<Chip
					role="radio"
					label={t("dismissal.start.newPickup")}
					isSelected={selection === NEW_PICKUP}
					onPress={() => onSelect(NEW_PICKUP)}
				/>
			)}
		</ScrollRow>
	)
}
