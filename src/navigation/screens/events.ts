import type { ScreenDefinitions } from "../screenDefinition"

export const eventsScreens = {} satisfies ScreenDefinitions
