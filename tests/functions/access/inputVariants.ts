// Derives invalid inputs from a valid one, by replacing one field at a time.
import { type ErrorCode, MAX_FILE_BYTES, type OperationName, operations } from "@najma/domain"

/** `key` is the nearest property name, so the items of an array share its key. */
type Field = { path: string[]; key: string; value: unknown }

export type InputVariant = { label: string; input: unknown; expectedCode: ErrorCode }

const OVERSIZE_TEXT = "x".repeat(200_000)
const OVERSIZE_BASE64 = Buffer.alloc(MAX_FILE_BYTES + 1).toString("base64")
const OVERSIZE_ITEM_COUNT = 101
const LOCAL_DATE = /^\d{4}-\d{2}-\d{2}$/

/** Lists `value` and everything nested in it. */
export function listFields(value: unknown, path: string[] = [], key = ""): Field[] {
	const entries = typeof value === "object" && value !== null ? Object.entries(value) : []
	const nestedFields = entries.flatMap(([name, item]) =>
		listFields(item, [...path, name], Array.isArray(value) ? key : name),
	)
	return [{ path, key, value }, ...nestedFields]
}

/** `requestId` names a request and `orderId` an app store's order, so neither is a record's id. */
export function isRecordId({ key, value }: Field): boolean {
	return typeof value === "string" && /Ids?$/.test(key) && key !== "requestId" && key !== "orderId"
}

function replaceField(container: unknown, [name, ...nestedPath]: string[], replacement: unknown): unknown {
	if (name === undefined) return replacement
	const copy = structuredClone(container) as Record<string, unknown>
	copy[name] = replaceField(copy[name], nestedPath, replacement)
	return copy
}

function buildVariants(
	input: object,
	{ path }: Field,
	valuesByLabel: Record<string, unknown>,
	expectedCode: ErrorCode,
): InputVariant[] {
	return Object.entries(valuesByLabel).map(([label, value]) => ({
		label: `${["input", ...path].join(".")}: ${label}`,
		input: replaceField(input, path, value),
		expectedCode,
	}))
}

function getWrongTypeValue(value: unknown): unknown {
	if (typeof value === "string") return 7
	if (Array.isArray(value)) return {}
	return typeof value === "object" ? [] : String(value)
}

export function listMalformedVariants(name: OperationName, input: object): InputVariant[] {
	return listFields(input).flatMap((field) => {
		const isNullable = operations[name].input.safeParse(replaceField(input, field.path, null)).success
		const isDate = typeof field.value === "string" && LOCAL_DATE.test(field.value)
		const valuesByLabel = {
			"wrong type": getWrongTypeValue(field.value),
			...(!isNullable && { null: null }),
			...(isRecordId(field) && { "document path": "a/b/c", "reserved id": "__id__" }),
			...(isDate && { "year 1": "0001-01-01", "year 9999": "9999-12-31", "no such day": "2027-02-30" }),
		}
		return buildVariants(input, field, valuesByLabel, "invalid-input")
	})
}

function getOversizeValues({ key, value }: Field): Record<string, unknown> {
	if (typeof value === "string" || value === null) return { "long text": OVERSIZE_TEXT }
	if (typeof value === "number") return { "large number": Number.MAX_VALUE }
	if (Array.isArray(value)) return { "long array": Array(OVERSIZE_ITEM_COUNT).fill(value[0]) }
	if (!key.endsWith("ByChildId")) return {}
	const entries = Array.from({ length: OVERSIZE_ITEM_COUNT }, (_, index) => [`child${index}`, ""])
	return { "large map": Object.fromEntries(entries) }
}

export function listOversizeVariants(input: object): InputVariant[] {
	return listFields(input).flatMap((field) =>
		field.key === "base64"
			? buildVariants(input, field, { "large file": OVERSIZE_BASE64 }, "file-too-large")
			: buildVariants(input, field, getOversizeValues(field), "invalid-input"),
	)
}
