import type { ScreenDefinitions } from "../screenDefinition"

export const certificatesScreens = {} satisfies ScreenDefinitions
