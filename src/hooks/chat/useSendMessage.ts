import { getRequestDocumentId } from "@najma/domain"
import { randomUUID } from "expo-crypto"
import { useCurrentUser } from "../useCurrentUser"
import { useOutbox } from "../useOutbox"

/** Returns a function that queues a message. The item has the id that the server will give the message. */
export function useSendMessage(threadId: string): (text: string) => Promise<void> {
	const user = useCurrentUser()
	const { enqueueItem } = useOutbox()
	return (text) => {
		const requestId = randomUUID()
		return enqueueItem({
			id: getRequestDocumentId(user.id, requestId),
			operation: "sendMessage",
			input: { requestId, threadId, text },
		})
	}
}
