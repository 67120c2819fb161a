import type { ScreenDefinitions } from "../screenDefinition"

export const schoolScreens = {} satisfies ScreenDefinitions
