import type { ServerArea } from "../core/area"
import { refreshClaims } from "./refreshClaims"

export const authArea: ServerArea<"auth"> = {
	handlers: { refreshClaims },
}
