import type { ScreenDefinitions } from "../screenDefinition"

export const subscriptionScreens = {} satisfies ScreenDefinitions
