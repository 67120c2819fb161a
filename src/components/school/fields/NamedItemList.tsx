import type { LocalizedText } from "@najma/domain"
import { type ReactElement, type ReactNode, useState } from "react"
import { useLocale } from "../../../hooks/useLocale"
import { Button } from "../../ui/Button"
import { IconButton } from "../../ui/IconButton"
import { ListRow } from "../../ui/ListRow"
import { RowGroup } from "../../ui/RowGroup"

export type ItemEditorProps<Item> = {
	item: Item
	isNew: boolean
	onSave: (item: Item) => void
	onClose: () => void
}

type Props<Item> = {
	items: Item[]
	onChange: (items: Item[]) => void
	addLabel: string
	createItem: () => Item
	getRowProps: (item: Item) => { leading: ReactNode; subtitle: string }
	renderEditor: (props: ItemEditorProps<Item>) => ReactNode
}

/** Rows that can be added, edited in a sheet, and removed. */
export function NamedItemList<Item extends { id: string; name: LocalizedText }>(
	props: Props<Item>,
): ReactElement {
	const { items, onChange, addLabel, createItem, getRowProps, renderEditor } = props
	const { t, language } = useLocale()
	const [editedItem, setEditedItem] = useState<Item | null>(null)
	const isNew = !items.some(({ id }) => id === editedItem?.id)

	function saveItem(savedItem: Item): void {
		onChange(
			isNew ? [...items, savedItem] : items.map((item) => (item.id === savedItem.id ? savedItem : item)),
		)
		setEditedItem(null)
	}

	return (
		<>
			<RowGroup>
				{items.map((item) => (
					<ListRow
						key={item.id}
						{...getRowProps(item)}
						title={item.name[language]}
						onPress={() => setEditedItem(item)}
						action={
							<IconButton
								icon="close"
								variant="muted"
								accessibilityLabel={t("school.fields.removeItem", { name: item.name[language] })}
								onPress={() => onChange(items.filter(({ id }) => id !== item.id))}
							/>
						}
					/>
				))}
				<Button label={addLabel} icon="add" variant="link" onPress={() => setEditedItem(createItem())} />
			</RowGroup>
			{editedItem &&
				renderEditor({ item: editedItem, isNew, onSave: saveItem, onClose: () => setEditedItem(null) })}
		</>
	)
}
