import type { LocalContext } from "../emulators/localServer"

export function startAccountAutomation(_context: LocalContext): void {}
