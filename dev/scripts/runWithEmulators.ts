// Runs the command in the arguments against empty emulators. With no command, keeps them running until Ctrl-C.
import { spawn } from "node:child_process"
import { once } from "node:events"
import { rmSync } from "node:fs"
import { startEmulators } from "../emulators/startEmulators"
import { getMediaDirectory } from "../fakes/server/createFakeDependencies"

async function runWithEmulators([command, ...commandArguments]: string[]): Promise<void> {
	// A non-zero PORT_OFFSET avoids a port conflict with `npm run dev`.
	process.env.PORT_OFFSET ??= "1000"
	rmSync(getMediaDirectory(process.cwd()), { recursive: true, force: true })
	const stopEmulators = await startEmulators()
	if (!command) return console.log(`Emulators are ready at PORT_OFFSET=${process.env.PORT_OFFSET}.`)

	const [exitCode] = await once(spawn(command, commandArguments, { stdio: "inherit" }), "exit")
	await stopEmulators()
	process.exitCode = exitCode ?? 1
}

void runWithEmulators(process.argv.slice(2))
