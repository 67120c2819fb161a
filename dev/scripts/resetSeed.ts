// Empties the running emulators and seeds them again. Arguments name the areas to seed; none means all.
import { getEnvironmentAddress, getHostAndPort, PROJECT_ID } from "../emulators/ports"
import { seedDatabase } from "../seed/seedDatabase"

async function resetSeed(areaNames: string[]): Promise<void> {
	const address = getEnvironmentAddress()
	const projectPath = `emulator/v1/projects/${PROJECT_ID}`
	await fetch(`http://${getHostAndPort(address, "firestore")}/${projectPath}/databases/(default)/documents`, {
		method: "DELETE",
	})
	await fetch(`http://${getHostAndPort(address, "auth")}/${projectPath}/accounts`, { method: "DELETE" })
	await seedDatabase(areaNames)
}

void resetSeed(process.argv.slice(2))
