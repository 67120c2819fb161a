import { type AppError, queryWalletHistory } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { useFamilyUser } from "../../hooks/useCurrentUser"
import { useDateFormat } from "../../hooks/useDateFormat"
import { useLocale } from "../../hooks/useLocale"
import { usePagedQuery } from "../../hooks/usePagedQuery"
import { EmptyState } from "../ui/EmptyState"
import { PagedList } from "../ui/PagedList"
import { WalletEntryRow } from "./WalletEntryRow"

type Props = {
	account: "parent" | "child"
	ownerId: string
	timeZone: string | undefined
	header: ReactNode
	/** A failed read of the header. It replaces the rows, so that the screen shows one error. */
	headerError?: AppError
}

/** A wallet's ledger by day, newest first, below `header`. */
export function WalletHistory({ account, ownerId, timeZone, header, headerError }: Props): ReactElement {
	const { t } = useLocale()
	const { formatInstantDay, formatInstantTime } = useDateFormat(timeZone)
	const entries = usePagedQuery(queryWalletHistory(useFamilyUser().familyId, account, ownerId))

	return (
		<PagedList
			result={{ ...entries, error: entries.error ?? headerError }}
			header={header}
			getSectionTitle={({ createdAt }) => formatInstantDay(createdAt)}
			renderRow={(entry) => <WalletEntryRow entry={entry} timeText={formatInstantTime(entry.createdAt)} />}
			empty={
				<EmptyState
					isCompact
					illustration="receipt"
					title={t("wallet.history.emptyTitle")}
					message={t(account === "parent" ? "wallet.history.emptyParent" : "wallet.history.emptyChild")}
				/>
			}
		/>
	)
}
