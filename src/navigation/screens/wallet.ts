import type { ScreenDefinitions } from "../screenDefinition"

export const walletScreens = {} satisfies ScreenDefinitions
