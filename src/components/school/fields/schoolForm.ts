import type { schoolFormSchema } from "@najma/domain"
import type * as z from "zod"
import type { ZodForm } from "../../../hooks/useZodForm"

export type SchoolFormInput = z.input<typeof schoolFormSchema>

/** The props of each group of fields. Registration shows all groups, and settings one at a time. */
export type SchoolFieldsProps = { form: ZodForm<SchoolFormInput, z.output<typeof schoolFormSchema>> }
