import { queryStudentsByName } from "@najma/domain"
import { indexes } from "../firestore.indexes.json"
import { getQueryIndexes, getRequiredIndexes, listDomainQueries } from "./requiredIndexes"

it("derives one index for each combination of a query's optional filters", () => {
	const queryIndexes = getQueryIndexes(queryStudentsByName("school", "lay"))

	expect(queryIndexes.map(({ fields }) => fields.map(({ fieldPath }) => fieldPath))).toEqual([
		["schoolId", "name"],
		["searchPrefixes", "schoolId", "name"],
	])
})

it("keeps firestore.indexes.json equal to the output of `npm run indexes`", () => {
	expect(indexes).toEqual(getRequiredIndexes())
})

it("keeps every query's limit within Firestore's maximum of 10,000", () => {
	expect(listDomainQueries().filter(({ limit }) => limit > 10_000)).toEqual([])
})
