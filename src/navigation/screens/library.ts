import type { ScreenDefinitions } from "../screenDefinition"

export const libraryScreens = {} satisfies ScreenDefinitions
