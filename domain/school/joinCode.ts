import * as z from "zod"
import { defineCollection } from "../common/collections"
import { createCodeSchema } from "../common/fields"

export const JOIN_CODE_LENGTH = 8
export const joinCodeSchema = createCodeSchema(JOIN_CODE_LENGTH)

/** A school's current join code. It has the school's id. */
const schoolJoinCodeSchema = z.object({ id: z.string(), code: z.string() })
export type SchoolJoinCode = z.infer<typeof schoolJoinCodeSchema>
export const joinCodesCollection = defineCollection("joinCodes", schoolJoinCodeSchema)
