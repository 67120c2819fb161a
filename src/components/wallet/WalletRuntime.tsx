import { type ReactElement, useEffect } from "react"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { clearBlockedAction, useShortfallStore } from "../../stores/shortfall"
import { ChildShortfallSheet } from "./ChildShortfallSheet"
import { GuardianShortfallSheet } from "./GuardianShortfallSheet"
import { OwnerShortfallSheet } from "./OwnerShortfallSheet"

/** Shows the low-balance sheet for `useFundedAction`. The sheet mounts on demand, which puts it above an open one. */
export function WalletRuntime(): ReactElement | null {
	const { role } = useCurrentUser()
	const blockedAction = useShortfallStore((state) => state.blockedAction)

	// One account's blocked action must not reach the next account on this phone.
	useEffect(() => clearBlockedAction, [])

	if (!blockedAction) return null
	const { shortfall } = blockedAction
	if (shortfall.code === "insufficient-child-balance") {
		return <ChildShortfallSheet blockedAction={blockedAction} childId={shortfall.childId} />
	}
	const ParentWalletSheet = role === "parent" ? OwnerShortfallSheet : GuardianShortfallSheet
	return <ParentWalletSheet blockedAction={blockedAction} schoolId={shortfall.schoolId} />
}
