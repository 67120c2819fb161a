import type { ServerArea } from "../core/area"
import { cancelPayout } from "./cancelPayout"
import { closeSavingsGoal } from "./closeSavingsGoal"
import { confirmTopUp } from "./confirmTopUp"
import { decidePayout } from "./decidePayout"
import { moveSavings } from "./moveSavings"
import { recordCashDeposit } from "./recordCashDeposit"
import { requestOwnerTopUp } from "./requestOwnerTopUp"
import { requestPayout } from "./requestPayout"
import { reverseCashDeposit } from "./reverseCashDeposit"
import { setSavingsGoal } from "./setSavingsGoal"
import { settleTopUps } from "./settleTopUp"
import { startTopUp } from "./startTopUp"
import { transferMoney } from "./transferMoney"

export const walletArea: ServerArea<"wallet"> = {
	handlers: {
		startTopUp,
		confirmTopUp,
		requestOwnerTopUp,
		transferToChild: (input, context) => transferMoney("toChild", input, context),
		transferFromChild: (input, context) => transferMoney("fromChild", input, context),
		recordCashDeposit,
		reverseCashDeposit,
		requestPayout,
		cancelPayout,
		decidePayout,
		setSavingsGoal,
		moveSavings,
		closeSavingsGoal,
	},
	jobs: { settleTopUps: { schedule: "every 5 minutes", run: settleTopUps } },
}
