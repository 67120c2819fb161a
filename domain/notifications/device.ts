import * as z from "zod"
import { defineCollection } from "../common/collections"

export const deviceRegistrationSchema = z.object({
	token: z.string().min(1).max(4096),
	platform: z.enum(["ios", "android"]),
})

/** A phone that a PushSender can reach. Server only. */
export const devicesCollection = defineCollection(
	"devices",
	deviceRegistrationSchema.extend({ id: z.string(), userId: z.string(), updatedAt: z.string() }),
)
