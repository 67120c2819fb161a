import { getFirstName } from "@najma/domain"
import type { ReactElement } from "react"
import { useChildren, useSelectedChild } from "../../hooks/family/useChildren"
import { selectChild } from "../../stores/session"
import { Avatar } from "../ui/Avatar"
import { Chip, ScrollRow } from "../ui/Chip"

/** Chips that change the selected child. It renders nothing when there is only one. */
export function ChildPicker(): ReactElement | null {
	const { data: children = [] } = useChildren()
	const { data: selectedChild } = useSelectedChild()
	if (children.length < 2) return null

	return (
		<ScrollRow>
			{children.map((child) => (
				<Chip
					key={child.id}
					role="radio"
					label={getFirstName(child.name)}
					leading={<Avatar person={child} size={32} />}
					isSelected={child.id === selectedChild?.id}
					onPress={() => selectChild(child.id)}
				/>
			))}
		</ScrollRow>
	)
}
