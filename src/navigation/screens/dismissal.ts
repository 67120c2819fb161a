import type { ScreenDefinitions } from "../screenDefinition"

export const dismissalScreens = {} satisfies ScreenDefinitions
