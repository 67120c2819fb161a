import { operations, operationsByArea } from "./operations"

it("gives each operation a name that no other area uses", () => {
	expect(Object.values(operationsByArea).flatMap(Object.keys)).toEqual(Object.keys(operations))
})
