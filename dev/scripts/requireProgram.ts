import which from "which"

/** Returns the path of the first of `commands` that is installed, or exits with one line that names `description`. */
export function requireProgram(commands: string[], description: string): string {
	const programPath = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean)
	if (programPath) return programPath
	console.error(`${description} is required, but "${commands[0]}" is not on PATH. See README.md.`)
	process.exit(1)
}
