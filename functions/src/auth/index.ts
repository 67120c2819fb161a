import type { ServerArea } from "../core/area"
import { createProfile } from "./createProfile"
import { refreshClaims } from "./refreshClaims"
import { updateProfile } from "./updateProfile"

export const authArea: ServerArea<"auth"> = {
	handlers: { createProfile, refreshClaims, updateProfile },
}
