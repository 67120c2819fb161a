import { mkdirSync } from "node:fs"
import { networkInterfaces, tmpdir } from "node:os"
import path from "node:path"
import { parseArgs } from "node:util"
import { usersCollection } from "@najma/domain"
import concurrently from "concurrently"
import { createLocalContext } from "../emulators/localServer"
import { getEnvironmentAddress, getHostAndPort, getPort } from "../emulators/ports"
import { startEmulators } from "../emulators/startEmulators"
import { describeTestLogins } from "../seed/accounts"
import { getSeedJoinCode } from "../seed/school"
import { seedDatabase } from "../seed/seedDatabase"
import { startAccountAutomation } from "./accountAutomation"
import { startScheduledJobs } from "./scheduledJobs"

const EMULATOR_DATA_DIRECTORY = "dev/.data/emulators"

function getLanAddress(): string {
	const address = Object.values(networkInterfaces())
		.flat()
		.find((entry) => entry?.family === "IPv4" && !entry.internal)?.address
	if (!address) throw new Error("--lan requires a network interface with an IPv4 address")
	return address
}

/**
 * The Firebase CLI finds the emulators to export through a locator file in TMPDIR, named by project id only.
 * A concurrent `npm test` would overwrite and then delete a shared one, and the export on exit would fail.
 */
function isolateTemporaryDirectory(portOffset: number): void {
	process.env.TMPDIR = path.join(tmpdir(), `najma-dev-${portOffset}`)
	mkdirSync(process.env.TMPDIR, { recursive: true })
}

async function startDevelopment(): Promise<void> {
	const { lan, empty } = parseArgs({
		options: { lan: { type: "boolean" }, empty: { type: "boolean" } },
	}).values
	if (lan) process.env.EMULATOR_HOST = getLanAddress()
	const address = getEnvironmentAddress()
	isolateTemporaryDirectory(address.portOffset)

	console.log("Starting the Firebase emulators…")
	const stopEmulators = await startEmulators(empty ? undefined : EMULATOR_DATA_DIRECTORY)
	const context = createLocalContext()
	const existingUsers = await context.database.list({ collection: usersCollection, where: [], limit: 1 })
	if (!empty && existingUsers.length === 0) {
		console.log("Seeding a sample school… If this is interrupted, delete dev/.data before the next run.")
		await seedDatabase()
	}
	startScheduledJobs(context)
	startAccountAutomation(context)

	const hostOption = lan ? "--lan" : "--localhost"
	const env = {
		EXPO_OFFLINE: "1",
		EXPO_NO_TELEMETRY: "1",
		EXPO_UNSTABLE_HEADLESS: "1",
		BROWSER: "none",
		// dev/phone/index.tsx derives the emulators' host from Metro's.
		REACT_NATIVE_PACKAGER_HOSTNAME: address.host,
	}
	const { result } = concurrently(
		[
			{
				name: "phone",
				env,
				command: `expo start dev/phone --dev-client ${hostOption} --port ${getPort(address, "metro")}`,
			},
			{
				name: "preview",
				env,
				command: `expo start dev/preview ${hostOption} --port ${getPort(address, "preview")}`,
			},
		],
		{ killOthersOn: ["failure", "success"] },
	)

	console.log(
		`\nPreview: http://localhost:${getPort(address, "preview")}\nMetro for a development build: http://${getHostAndPort(address, "metro")}\n`,
	)
	if (!empty) console.log(`${describeTestLogins()}\nSchool join code: ${await getSeedJoinCode(context)}\n`)

	const exitCode = await result.then(
		() => 0,
		() => 1,
	)
	await stopEmulators()
	process.exit(exitCode)
}

void startDevelopment()
