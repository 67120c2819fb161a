export type DismissalServices = object
