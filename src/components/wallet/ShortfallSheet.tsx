import { formatMoney } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { useLocale } from "../../hooks/useLocale"
import { type BlockedAction, clearBlockedAction } from "../../stores/shortfall"
import { Button } from "../ui/Button"
import { RowGroup } from "../ui/RowGroup"
import { Sheet } from "../ui/Sheet"
import { ValueRow } from "../ui/ValueRow"

type Props = {
	blockedAction: BlockedAction
	message: string
	/** Names the wallet that is short. Without it, the balance is not shown. */
	walletLabel?: string
	/** The action that covers the shortfall. */
	children: ReactNode
}

/** The frame of the low-balance sheets. */
export function ShortfallSheet({ blockedAction, message, walletLabel, children }: Props): ReactElement {
	const { t, language } = useLocale()
	const { shortfallMinor, requiredMinor, currency } = blockedAction.shortfall

	return (
		<Sheet
			isVisible
			onClose={clearBlockedAction}
			illustration="purse"
			title={t("wallet.shortfall.title", { amount: formatMoney(shortfallMinor, currency, language) })}
			message={message}
		>
			<RowGroup variant="muted">
				<ValueRow
					label={blockedAction.costLabel ?? t("wallet.shortfall.cost")}
					value={formatMoney(requiredMinor, currency, language)}
				/>
				{walletLabel !== undefined && (
					<ValueRow
						label={walletLabel}
						value={formatMoney(requiredMinor - shortfallMinor, currency, language)}
					/>
				)}
			</RowGroup>
			{children}
			<Button label={t("common.notNow")} variant="plain" onPress={clearBlockedAction} />
		</Sheet>
	)
}
