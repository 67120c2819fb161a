import type { ScreenDefinitions } from "../screenDefinition"

export const academicsScreens = {} satisfies ScreenDefinitions
