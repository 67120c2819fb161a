import { queryStudentsByName } from "@najma/domain"
import { indexes } from "../firestore.indexes.json"
import { getQueryIndexes, getRequiredIndexes } from "./requiredIndexes"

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
