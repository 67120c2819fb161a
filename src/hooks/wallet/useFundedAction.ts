import { parseShortfall, type Role, type Shortfall } from "@najma/domain"
import { Keyboard } from "react-native"
import { setBlockedAction } from "../../stores/shortfall"
import { useCurrentUser } from "../useCurrentUser"

/** `costLabel` names the cost in the sheet, such as "Layla’s reward". */
type RunFundedAction = (action: () => Promise<unknown>, costLabel?: string) => Promise<void>

const ROLES_WITH_SHEET: Record<Shortfall["code"], Role[]> = {
	"insufficient-balance": ["parent", "guardian"],
	"insufficient-child-balance": ["parent"],
}

/**
 * Returns a function that runs `action` and opens the low-balance sheet when a wallet cannot cover it. The sheet
 * runs `action` again once the money is there, so whatever follows success (a toast, navigation) belongs inside it.
 */
export function useFundedAction(): RunFundedAction {
	const { role } = useCurrentUser()

	return async function runFundedAction(action, costLabel): Promise<void> {
		try {
			await action()
		} catch (error) {
			const shortfall = parseShortfall(error)
			if (!shortfall || !ROLES_WITH_SHEET[shortfall.code].includes(role)) throw error
			Keyboard.dismiss()
			setBlockedAction({ shortfall, costLabel, retryAction: () => runFundedAction(action, costLabel) })
		}
	}
}
