import { randomUUID } from "expo-crypto"
import { useState } from "react"

/** Returns an id that stays the same across retries. Renew it after a success to make a second, separate request. */
export function useRequestId(): { requestId: string; renewRequestId: () => void } {
	const [requestId, setRequestId] = useState(() => randomUUID())
	return { requestId, renewRequestId: () => setRequestId(randomUUID()) }
}
