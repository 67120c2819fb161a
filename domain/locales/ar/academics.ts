export const academics = {}

export const academicsErrors = {}
