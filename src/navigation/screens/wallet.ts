import { CashDepositScreen } from "../../screens/wallet/CashDepositScreen"
import { ChildWalletScreen } from "../../screens/wallet/ChildWalletScreen"
import { CurrencyScreen } from "../../screens/wallet/CurrencyScreen"
import { SavingsGoalScreen } from "../../screens/wallet/SavingsGoalScreen"
import { SchoolOfficeScreen } from "../../screens/wallet/SchoolOfficeScreen"
import { WalletScreen } from "../../screens/wallet/WalletScreen"
import type { ScreenDefinitions, TabDefinition } from "../screenDefinition"

const walletTab: TabDefinition = { labelKey: "wallet.title", icon: "wallet", position: 2 }

export const walletScreens = {
	Wallet: { component: WalletScreen, access: ["parent", "guardian"], path: "wallet", tab: walletTab },
	ChildWallet: { component: ChildWalletScreen, access: ["child"], path: "wallet", tab: walletTab },
	ChildWalletDetail: { component: ChildWalletScreen, access: ["parent", "guardian"], path: "wallet/child" },
	SavingsGoal: { component: SavingsGoalScreen, access: ["parent", "child"], path: "wallet/savings-goal" },
	Currency: { component: CurrencyScreen, access: ["parent", "guardian", "child"], path: "currency" },
	SchoolOffice: { component: SchoolOfficeScreen, access: ["admin"], path: "office" },
	CashDeposit: { component: CashDepositScreen, access: ["admin"], path: "office/deposit" },
} satisfies ScreenDefinitions
