import useSWR from "swr"
import { fetchIsEmailVerified } from "../../services/auth"
import { useServices } from "../useServices"

const POLL_INTERVAL_MS = 10_000

function getRefreshInterval(isVerified: boolean | undefined): number {
	return isVerified ? 0 : POLL_INTERVAL_MS
}

/** Undefined until known. Firebase Auth has no listener for verification, so this polls while it is false. */
export function useIsEmailVerified(): boolean | undefined {
	const { auth } = useServices()
	return useSWR("isEmailVerified", () => fetchIsEmailVerified(auth), { refreshInterval: getRefreshInterval })
		.data
}
