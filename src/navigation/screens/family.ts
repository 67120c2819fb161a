import type { ScreenDefinitions } from "../screenDefinition"

export const familyScreens = {} satisfies ScreenDefinitions
