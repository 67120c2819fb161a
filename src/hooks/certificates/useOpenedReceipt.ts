import type { Certificate } from "@najma/domain"
import { useEffect } from "react"
import { useCallFunction } from "../useCallFunction"
import { useCurrentUser } from "../useCurrentUser"
import { useIsOffline } from "../useIsOffline"

/** Records that a family member has seen a finished document, which clears its "New" mark. */
export function useOpenedReceipt({ id, revision, status, openedByIds }: Certificate): void {
	const user = useCurrentUser()
	const callFunction = useCallFunction()
	const isOffline = useIsOffline()
	const isUnrecorded = user.role !== "staff" && status === "ready" && !openedByIds.includes(user.id)

	useEffect(() => {
		// A failure is retried at the next visit or reconnection.
		if (isUnrecorded && !isOffline)
			callFunction("markCertificateOpened", { certificateId: id, revision }).catch(console.warn)
	}, [isUnrecorded, isOffline, callFunction, id, revision])
}
