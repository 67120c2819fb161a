import { spawn } from "node:child_process"
import { once } from "node:events"
import { createWriteStream, existsSync, readFileSync, writeFileSync } from "node:fs"
import { createInterface } from "node:readline"
import { context as createBuildContext } from "esbuild"
import devConfig from "../../firebase.dev.json"
import { getFunctionsBuildOptions } from "../../scripts/bundleFunctions"
import { requireProgram } from "../scripts/requireProgram"
import { type EmulatorAddress, getEnvironmentAddress, getPort, LOOPBACK_HOST, PROJECT_ID } from "./ports"

const CLI_ENVIRONMENT = {
	METADATA_SERVER_DETECTION: "none",
	NO_UPDATE_NOTIFIER: "1",
	FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
	FUNCTIONS_DISCOVERY_TIMEOUT: "120",
	npm_config_offline: "true",
}

/** Writes firebase.dev.json with this run's hosts and ports, and returns the file's name. */
function writeConfig(address: EmulatorAddress): string {
	const host = address.host === LOOPBACK_HOST ? LOOPBACK_HOST : "0.0.0.0"
	const emulators = {
		...devConfig.emulators,
		auth: { host, port: getPort(address, "auth") },
		firestore: {
			host,
			port: getPort(address, "firestore"),
			websocketPort: getPort(address, "firestoreWebsocket"),
		},
		functions: { host, port: getPort(address, "functions") },
		hub: { host: LOOPBACK_HOST, port: getPort(address, "hub") },
		logging: { host: LOOPBACK_HOST, port: getPort(address, "logging") },
		eventarc: { host: LOOPBACK_HOST, port: getPort(address, "eventarc") },
		tasks: { host: LOOPBACK_HOST, port: getPort(address, "tasks") },
	}
	const fileName = `firebase.local-${address.portOffset}.json`
	writeFileSync(fileName, JSON.stringify({ ...devConfig, emulators }))
	return fileName
}

/**
 * Starts the Auth, Firestore and Functions emulators and resolves with a function that stops them.
 * With `dataDirectory`, their data is loaded from it and saved to it.
 */
export async function startEmulators(dataDirectory?: string): Promise<() => Promise<void>> {
	requireProgram(["java"], "Java 17 or later")
	const firebasePath = requireProgram(["firebase"], "The Firebase CLI (firebase-tools 14.27)")

	const build = await createBuildContext(getFunctionsBuildOptions("dev/functions", "index.ts"))
	await build.rebuild()
	await build.watch()

	const address = getEnvironmentAddress()
	const cliArguments = [
		"emulators:start",
		"--only",
		"auth,firestore,functions",
		"--project",
		PROJECT_ID,
		"--config",
		writeConfig(address),
	]
	// With an inspector, all functions share one process and so the fakes' memory. Calls then run one at a time.
	cliArguments.push("--inspect-functions", String(getPort(address, "inspector")))
	if (dataDirectory) cliArguments.push("--export-on-exit", dataDirectory)
	if (dataDirectory && existsSync(dataDirectory)) cliArguments.push("--import", dataDirectory)

	// Detached, so that Ctrl-C reaches the CLI once; a second signal would make it exit without saving.
	const cli = spawn(firebasePath, cliArguments, {
		env: { ...process.env, ...CLI_ENVIRONMENT },
		detached: true,
	})
	const exit = once(cli, "exit").then(() => build.dispose())
	const logPath = `emulators-${address.portOffset}.log`
	const logFile = createWriteStream(logPath)
	cli.stdout.pipe(logFile, { end: false })
	cli.stderr.pipe(logFile, { end: false })

	async function stopEmulators(): Promise<void> {
		if (!cli.killed) cli.kill("SIGINT")
		await exit
	}
	process.once("exit", stopEmulators)
	for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
		process.on(signal, () => stopEmulators().then(() => process.exit(130)))
	}

	await new Promise<void>((resolve, reject) => {
		createInterface(cli.stdout).on("line", (line) => line.includes("All emulators ready") && resolve())
		void exit.then(() => reject(new Error(`The emulators did not start:\n${readFileSync(logPath, "utf8")}`)))
	})
	return stopEmulators
}
