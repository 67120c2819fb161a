import type { ReactElement } from "react"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { ChildWalletScreen } from "./ChildWalletScreen"
import { ParentWalletScreen } from "./ParentWalletScreen"

/** A guardian cannot read the parent wallet, so their tab shows the children's wallets. */
export function WalletScreen(): ReactElement {
	return useCurrentUser().role === "parent" ? <ParentWalletScreen /> : <ChildWalletScreen />
}
