import type { ServerArea } from "../core/area"

export const walletArea: ServerArea<"wallet"> = {
	handlers: {},
}
