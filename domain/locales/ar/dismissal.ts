export const dismissal = {}

export const dismissalErrors = {}
