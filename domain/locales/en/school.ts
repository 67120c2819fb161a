export const school = {}

export const schoolErrors = {}
