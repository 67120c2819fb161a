import { hasErrorCode, MINUTE_MS } from "@najma/domain"
import { useEffect, useRef } from "react"
import { useServices } from "../useServices"

const POLL_INTERVAL_MS = 3000
const POLL_TIMEOUT_MS = 5 * MINUTE_MS

type PollPayment = <Result>(getResult: () => Promise<Result | null>) => Promise<Result | null>

/** The user may already have paid, so a failed request must not end the verification. */
function ignoreTransientError(error: unknown): null {
	if ((["offline", "network", "unexpected"] as const).some((code) => hasErrorCode(error, code))) return null
	throw error
}

/** Returns a function that calls `getResult` every 3 s until it is not null. It gives null after 5 minutes or unmount. */
export function usePaymentPolling(): PollPayment {
	const { clock } = useServices()
	const isMountedRef = useRef(false)

	useEffect(() => {
		isMountedRef.current = true
		return () => {
			isMountedRef.current = false
		}
	}, [])

	return async (getResult) => {
		const deadlineMs = clock.getNow().getTime() + POLL_TIMEOUT_MS
		let result = await getResult().catch(ignoreTransientError)
		while (result === null && clock.getNow().getTime() < deadlineMs) {
			await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS))
			if (!isMountedRef.current) break
			result = await getResult().catch(ignoreTransientError)
		}
		return isMountedRef.current ? result : null
	}
}
