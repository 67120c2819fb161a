import type { ScreenDefinitions } from "../screenDefinition"

export const rewardsScreens = {} satisfies ScreenDefinitions
