import { type Child, formatMoney, getSuggestedAmounts, type SavingsGoal } from "@najma/domain"
import { type ReactElement, useState } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useFundedAction } from "../../hooks/wallet/useFundedAction"
import { SegmentedTabs } from "../ui/SegmentedTabs"
import { Sheet } from "../ui/Sheet"
import { AmountForm, type AmountRequest } from "./AmountForm"

type FormProps = { child: Child; onClose: () => void }

const DIRECTIONS = ["deposit", "withdrawal"] as const

function SavingsForm({ child, onClose }: FormProps): ReactElement {
	const { t, language } = useLocale()
	const callFunction = useCallFunction()
	const runFundedAction = useFundedAction()
	const [direction, setDirection] = useState<(typeof DIRECTIONS)[number]>("deposit")
	const { currency } = child
	const availableMinor = direction === "deposit" ? child.walletMinor : child.savingsMinor

	async function moveSavings({ requestId, amountMinor }: AmountRequest): Promise<void> {
		await callFunction("moveSavings", { requestId, childId: child.id, direction, amountMinor })
		showSuccessToast(
			t(`wallet.savings.${direction}.success`, { amount: formatMoney(amountMinor, currency, language) }),
		)
		onClose()
	}

	return (
		<>
			<SegmentedTabs
				tabs={DIRECTIONS.map((value) => ({ value, label: t(`wallet.savings.${value}.action`) }))}
				selectedValue={direction}
				onSelect={setDirection}
			/>
			<AmountForm
				key={direction}
				currency={currency}
				suggestedAmounts={getSuggestedAmounts(currency, "savings")}
				hint={t("wallet.available", { amount: formatMoney(availableMinor, currency, language) })}
				submitLabel={t(`wallet.savings.${direction}.submit`)}
				onSubmit={(request) => runFundedAction(() => moveSavings(request))}
			/>
		</>
	)
}

export function SavingsSheet({
	child,
	goal,
	isVisible,
	onClose,
}: FormProps & { goal: SavingsGoal; isVisible: boolean }): ReactElement {
	return (
		<Sheet isVisible={isVisible} onClose={onClose} title={goal.title}>
			<SavingsForm child={child} onClose={onClose} />
		</Sheet>
	)
}
