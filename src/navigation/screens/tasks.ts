import type { ScreenDefinitions } from "../screenDefinition"

export const tasksScreens = {} satisfies ScreenDefinitions
