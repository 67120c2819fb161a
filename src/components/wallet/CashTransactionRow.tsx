import { type CashTransaction, formatMoney } from "@najma/domain"
import { memo, type ReactElement } from "react"
import type { Tone } from "../../helpers/theme"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Icon } from "../ui/Icon"
import { Column, Row } from "../ui/Layout"
import { ListRow } from "../ui/ListRow"
import { Pill } from "../ui/Pill"
import { IconTile } from "../ui/Tile"

type Props = {
	cashTransaction: CashTransaction
	timeText: string
	/** Omitted when the transaction has no action left. */
	onSelect?: (cashTransaction: CashTransaction) => void
}

const STATUS_TONES = {
	requested: "orange",
	completed: "blue",
	cancelled: "neutral",
	declined: "red",
	paidIn: "green",
	reversed: "neutral",
} satisfies Record<string, Tone>

export const CashTransactionRow = memo(function CashTransactionRow({
	cashTransaction,
	timeText,
	onSelect,
}: Props): ReactElement {
	const { t, language } = useLocale()
	const { kind, status, ownerName, amountMinor, currency } = cashTransaction
	const depositStatus = status === "completed" ? "paidIn" : "reversed"
	const displayStatus = kind === "deposit" ? depositStatus : status

	return (
		<ListRow
			title={ownerName ?? t("wallet.office.deletedAccount")}
			subtitle={timeText}
			leading={
				<IconTile name={kind === "deposit" ? "arrow-down" : "arrow-up"} tone={STATUS_TONES[displayStatus]} />
			}
			trailing={
				<Row gap="sm">
					<Column align="flex-end" gap="xs">
						<AppText bold>{formatMoney(amountMinor, currency, language)}</AppText>
						<Pill label={t(`wallet.office.statuses.${displayStatus}`)} tone={STATUS_TONES[displayStatus]} />
					</Column>
					{onSelect && <Icon name="chevron-forward" size={18} color="inputBorder" />}
				</Row>
			}
			onPress={onSelect && (() => onSelect(cashTransaction))}
		/>
	)
})
