import { AREA_NAMES, getCallableName } from "@najma/domain"
import { serverAreas } from "../../../functions/src/areas"
import { createFunctions } from "../../../functions/src/createFunctions"
import { createTestServer } from "../../support/server"

const server = createTestServer()

it("deploys each callable, job and trigger under a name of its own", () => {
	const declaredNames = AREA_NAMES.flatMap((areaName) => {
		const { jobs = {}, createExtraFunctions } = serverAreas[areaName]
		return [
			getCallableName(areaName),
			...Object.keys(jobs),
			...Object.keys(createExtraFunctions?.(server) ?? {}),
		]
	})

	expect(Object.keys(createFunctions(server.auth.app, server))).toEqual(declaredNames)
})
