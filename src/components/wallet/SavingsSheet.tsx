import { type Child, formatMoney, getSuggestedAmounts, type SavingsGoal } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useFundedAction } from "../../hooks/wallet/useFundedAction"
import { SegmentedTabs } from "../ui/SegmentedTabs"
import { type AmountRequest, AmountSheet } from "./AmountSheet"

type Props = { child: Child; goal: SavingsGoal; onClose: () => void }

const DIRECTIONS = ["deposit", "withdrawal"] as const

export function SavingsSheet({ child, goal, onClose }: Props): ReactElement {
	const { t, language } = useLocale()
	const callFunction = useCallFunction()
	const runFundedAction = useFundedAction()
	const [direction, setDirection] = useState<(typeof DIRECTIONS)[number]>("deposit")
	const { id: childId, currency } = child

	async function moveSavings({ requestId, amountMinor }: AmountRequest): Promise<void> {
		await callFunction("moveSavings", {
			requestId: `${requestId}-${direction}`,
			childId,
			direction,
			amountMinor,
		})
		showSuccessToast(
			t(`wallet.savings.${direction}.success`, { amount: formatMoney(amountMinor, currency, language) }),
		)
		onClose()
	}

	return (
		<AmountSheet
			title={goal.title}
			currency={currency}
			suggestedAmounts={getSuggestedAmounts(currency, "savings")}
			availableMinor={direction === "deposit" ? child.walletMinor : child.savingsMinor}
			submitLabel={t(`wallet.savings.${direction}.submit`)}
			onSubmit={(request) => runFundedAction(() => moveSavings(request), goal.title)}
			onClose={onClose}
		>
			<SegmentedTabs
				tabs={DIRECTIONS.map((value) => ({ value, label: t(`wallet.savings.${value}.action`) }))}
				selectedValue={direction}
				onSelect={setDirection}
			/>
		</AmountSheet>
	)
}
