import { useEffect, useEffectEvent, useState } from "react"
import { signInWithLoginCode } from "../../services/auth"
import { useAction } from "../useAction"
import { useRequestId } from "../useRequestId"
import { useServices } from "../useServices"

const POLL_INTERVAL_MS = 3000

type ChildSignIn = {
	submitCode: (code: string) => Promise<void>
	isSubmitting: boolean
	/** True while a valid code waits for the owner to allow it. */
	isAwaitingOwner: boolean
	error: unknown
}

export function useChildSignIn(): ChildSignIn {
	const { auth, backend } = useServices()
	const { requestId } = useRequestId()
	const [awaitingCode, setAwaitingCode] = useState<string | null>(null)
	const [error, setError] = useState<unknown>(null)

	const { runAction: submitCode, isPending } = useAction(async (code: string) => {
		setError(null)
		try {
			const status = await signInWithLoginCode(auth, backend, { code, requestId })
			if (status === "awaitingOwner") setAwaitingCode(code)
		} catch (signInError) {
			setAwaitingCode(null)
			setError(signInError)
		}
	})

	const repeatRequest = useEffectEvent(submitCode)
	useEffect(() => {
		if (awaitingCode === null) return
		const timer = setInterval(() => repeatRequest(awaitingCode), POLL_INTERVAL_MS)
		return () => clearInterval(timer)
	}, [awaitingCode])

	return { submitCode, isSubmitting: isPending, isAwaitingOwner: awaitingCode !== null, error }
}
