import { type Child, formatMoney, getFirstName, getSuggestedAmounts } from "@najma/domain"
import { type ComponentProps, type ReactElement, useState } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useFundedAction } from "../../hooks/wallet/useFundedAction"
import { useParentWallets } from "../../hooks/wallet/useParentWallets"
import { Button } from "../ui/Button"
import { type AmountRequest, AmountSheet } from "./AmountSheet"

type Props = Pick<ComponentProps<typeof Button>, "variant" | "size" | "fill" | "icon" | "disabled"> & {
	child: Child
	direction: "toChild" | "fromChild"
}

const OPERATIONS = { toChild: "transferToChild", fromChild: "transferFromChild" } as const

/** A button with the sheet that moves money between the owner's wallet and a child's. */
export function TransferButton({ child, direction, ...buttonProps }: Props): ReactElement {
	const { t, language } = useLocale()
	const callFunction = useCallFunction()
	const runFundedAction = useFundedAction()
	const [isSheetVisible, setIsSheetVisible] = useState(false)
	const { id: childId, schoolId, currency } = child
	const parentWallet = useParentWallets().data?.find((wallet) => wallet.schoolId === schoolId)
	const name = getFirstName(child.name)
	const title = t(`wallet.transfer.${direction}.title`, { name })

	async function transferMoney(request: AmountRequest): Promise<void> {
		await callFunction(OPERATIONS[direction], { ...request, childId, schoolId })
		const amount = formatMoney(request.amountMinor, currency, language)
		showSuccessToast(t(`wallet.transfer.${direction}.success`, { amount, name }))
		setIsSheetVisible(false)
	}

	function runFundedTransfer(request: AmountRequest): Promise<void> {
		return runFundedAction(() => transferMoney(request), t("wallet.entries.to", { name }))
	}

	return (
		<>
			<Button
				{...buttonProps}
				requiresNetwork
				label={t(`wallet.transfer.${direction}.action`)}
				accessibilityLabel={title}
				onPress={() => setIsSheetVisible(true)}
			/>
			{isSheetVisible && (
				<AmountSheet
					hasNote
					title={title}
					currency={currency}
					suggestedAmounts={getSuggestedAmounts(currency, "transfer")}
					availableMinor={direction === "toChild" ? parentWallet?.balanceMinor : child.walletMinor}
					submitLabel={t(`wallet.transfer.${direction}.submit`)}
					onSubmit={direction === "toChild" ? runFundedTransfer : transferMoney}
					onClose={() => setIsSheetVisible(false)}
				/>
			)}
		</>
	)
}
