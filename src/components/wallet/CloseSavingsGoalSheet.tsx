import { type Child, formatMoney, isSavingsGoalFunded, type SavingsGoal } from "@najma/domain"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { ConfirmSheet } from "../ui/ConfirmSheet"

type Props = { child: Child; goal: SavingsGoal; isVisible: boolean; onClose: () => void }

export function CloseSavingsGoalSheet({ child, goal, ...sheetProps }: Props): ReactElement {
	const { t, language } = useLocale()
	const callFunction = useCallFunction()
	const isFunded = isSavingsGoalFunded(goal, child)
	const amount = formatMoney(child.savingsMinor, child.currency, language)

	async function closeGoal(): Promise<void> {
		await callFunction("closeSavingsGoal", { childId: child.id })
		showSuccessToast(t("wallet.savings.closed"))
	}

	return (
		<ConfirmSheet
			{...sheetProps}
			illustration={isFunded ? "partyPopper" : goal.illustration}
			title={t(isFunded ? "wallet.savings.collectTitle" : "wallet.savings.closeTitle", { title: goal.title })}
			message={child.savingsMinor > 0 ? t("wallet.savings.closeMessage", { amount }) : undefined}
			confirmLabel={t(isFunded ? "wallet.savings.withdrawal.submit" : "wallet.savings.close")}
			isDestructive={!isFunded}
			onConfirm={closeGoal}
		/>
	)
}
