import type { Clock } from "@najma/domain"
import type { MediaStore } from "./media/mediaStore"
import type { PushSender } from "./notifications/pushSender"

/** The adapters that an entry point passes to `createFunctions`. */
export type Dependencies = {
	clock: Clock
	mediaStore: MediaStore
	pushSender: PushSender
}
