import path from "node:path"
import { initializeApp } from "firebase-admin/app"
import { createServerContext } from "../../functions/src/core/createServerContext"
import { createFunctions } from "../../functions/src/createFunctions"
import { createFakeDependencies } from "../fakes/server/createFakeDependencies"
import { createDevCallables } from "./devCallables"
import { createPickupCallables } from "./pickupCallables"
import { createProviderCallables } from "./providerCallables"

const app = initializeApp()
// The bundle runs from dev/functions/lib.
const dependencies = createFakeDependencies(path.resolve(__dirname, "../../.."))

module.exports = {
	...createFunctions(app, dependencies),
	...createProviderCallables(dependencies),
	...createPickupCallables(createServerContext(app, dependencies)),
	...createDevCallables({ ...createServerContext(app, dependencies), ...dependencies }),
}
