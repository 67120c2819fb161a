import type { ChildScope, School } from "@najma/domain"

export const SECTION_NAMES = ["attendance", "grades", "behaviour"] as const
export type SectionName = (typeof SECTION_NAMES)[number]

export type SectionProps = { school: School; scope: ChildScope }
