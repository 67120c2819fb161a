import type { StoredDocument } from "@najma/domain"

const NAME_LENGTH = 40
const NAME_PADDING = " Abdulrahman Mohammed Al Suwailem Al Qahtani"
const CHILD_COUNT = 6
const PERSON_COLLECTIONS = ["users", "children", "students"]
const PERSON_NAME_FIELD = /^(actor|author|child|contact|officer|owner|reported|reporter|staff|teacher)Name$/

/** Returns `document` with each person's name extended to 40 characters. */
export function extendNames<T extends StoredDocument>(collectionName: string, document: T): T {
	const fields = Object.entries(document).map(([field, value]) => {
		const isPersonName =
			field === "name" ? PERSON_COLLECTIONS.includes(collectionName) : PERSON_NAME_FIELD.test(field)
		return [field, isPersonName && value ? value.padEnd(NAME_LENGTH, NAME_PADDING) : value]
	})
	const extendedDocument = Object.fromEntries(fields)
	if (collectionName !== "pickupGroups") return extendedDocument

	const { picker, children } = extendedDocument
	return {
		...extendedDocument,
		picker: picker && extendNames("users", picker),
		children: enlargeRows("students", children),
	}
}

/** Returns `rows` with extended names, and a family's children repeated until there are six. */
export function enlargeRows<T extends StoredDocument>(collectionName: string, rows: T[]): T[] {
	const extendedRows = rows.map((row) => extendNames(collectionName, row))
	if (collectionName !== "children") return extendedRows
	const copies = extendedRows.map((row) => ({ ...row, id: `${row.id}-copy` }))
	return [...extendedRows, ...copies].slice(0, CHILD_COUNT)
}
