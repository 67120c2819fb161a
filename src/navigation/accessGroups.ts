export const FAMILY_ADULTS = ["parent", "guardian"] as const
export const FAMILY_MEMBERS = [...FAMILY_ADULTS, "child"] as const
export const TEACHING_STAFF = ["teacher", "admin"] as const
