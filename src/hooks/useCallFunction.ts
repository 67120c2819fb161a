import { AppError, type OperationInput, type OperationName, type OperationOutput } from "@najma/domain"
import { useCallback } from "react"
import { callFunction } from "../services/backend"
import { isOffline, useConnectivityStore } from "../stores/connectivity"
import { useServices } from "./useServices"

type CallFunction = <Name extends OperationName>(
	name: Name,
	input: OperationInput<Name>,
) => Promise<OperationOutput<Name>>

/** Returns the typed way to call the server. Offline, it throws "offline" without sending. */
export function useCallFunction(): CallFunction {
	const { backend } = useServices()
	return useCallback<CallFunction>(
		async (name, input) => {
			if (isOffline(useConnectivityStore.getState()))
				throw new AppError("offline", `operation=${name} needs a connection`)
			return callFunction(backend, name, input)
		},
		[backend],
	)
}
