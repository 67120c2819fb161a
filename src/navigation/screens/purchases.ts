import type { ScreenDefinitions } from "../screenDefinition"

export const purchasesScreens = {} satisfies ScreenDefinitions
