import type { ScreenDefinitions } from "../screenDefinition"

export const chatScreens = {} satisfies ScreenDefinitions
