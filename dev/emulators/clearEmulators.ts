import { getEnvironmentAddress, getHostAndPort, PROJECT_ID } from "./ports"

/** Deletes every document and account in the running emulators. */
export async function clearEmulators(): Promise<void> {
	const address = getEnvironmentAddress()
	const projectPath = `emulator/v1/projects/${PROJECT_ID}`
	await fetch(`http://${getHostAndPort(address, "firestore")}/${projectPath}/databases/(default)/documents`, {
		method: "DELETE",
	})
	await fetch(`http://${getHostAndPort(address, "auth")}/${projectPath}/accounts`, { method: "DELETE" })
}
