import type { ScreenDefinitions } from "../screenDefinition"

export const notificationsScreens = {} satisfies ScreenDefinitions
