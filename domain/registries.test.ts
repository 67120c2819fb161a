// The registries merge the areas with object spread, which silently keeps the last of two equal keys.
import { readdirSync } from "node:fs"
import path from "node:path"
import type { Collection, StoredDocument } from "./common/collections"
import { operationsByArea } from "./operations"

function listExports<Value = object>(filePattern: RegExp, nameSuffix: string): Value[] {
	return readdirSync("domain", { recursive: true, encoding: "utf8" })
		.filter((filePath) => filePattern.test(filePath))
		.flatMap((filePath) => Object.entries<Value>(jest.requireActual(path.resolve("domain", filePath))))
		.filter(([name]) => name.endsWith(nameSuffix))
		.map(([, value]) => value)
}

it.each([
	["operation", Object.values(operationsByArea).flatMap(Object.keys)],
	["notification kind", listExports(/\/notificationKinds\.ts$/, "NotificationKinds").flatMap(Object.keys)],
	["error code", listExports(/^locales\/en\//, "Errors").flatMap(Object.keys)],
	[
		"collection",
		listExports<Collection<StoredDocument>>(/^index\.ts$/, "Collection").map(({ name }) => name),
	],
])("gives each %s a name that no other area uses", (_registry, names) => {
	expect(names).not.toEqual([])
	expect(names).toEqual([...new Set(names)])
})
