import { type Purchase, summarizeOrderLines } from "@najma/domain"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { useFundedAction } from "../../hooks/wallet/useFundedAction"
import { Button } from "../ui/Button"
import { Row } from "../ui/Layout"

export function PurchaseDecisionButtons({
	purchase,
	size,
}: {
	purchase: Purchase
	size?: "small"
}): ReactElement {
	const { t, language } = useLocale()
	const callFunction = useCallFunction()
	const runFundedAction = useFundedAction()
	const summary = summarizeOrderLines(purchase.items, language)

	async function decidePurchase(isApproved: boolean): Promise<void> {
		await callFunction("decidePurchase", { purchaseId: purchase.id, isApproved })
		showSuccessToast(t(isApproved ? "purchases.awaiting.approved" : "purchases.awaiting.declined"))
	}

	return (
		<Row gap="sm">
			<Button
				label={t("common.decline")}
				accessibilityLabel={`${t("common.decline")}: ${summary}`}
				variant="surface"
				size={size}
				fill
				requiresNetwork
				onPress={() => decidePurchase(false)}
			/>
			<Button
				label={t("common.approve")}
				accessibilityLabel={`${t("common.approve")}: ${summary}`}
				size={size}
				fill
				requiresNetwork
				onPress={() => runFundedAction(() => decidePurchase(true), summary)}
			/>
		</Row>
	)
}
