import { getFirstName } from "@najma/domain"
import type { ReactElement } from "react"
import { theme } from "../../helpers/theme"
import { showSuccessToast } from "../../helpers/toasts"
import { useFamily } from "../../hooks/family/useFamily"
import { useCallFunction } from "../../hooks/useCallFunction"
import { mapResult } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { useRequestId } from "../../hooks/useRequestId"
import { type BlockedAction, clearBlockedAction } from "../../stores/shortfall"
import { Button } from "../ui/Button"
import { QueryView } from "../ui/QueryView"
import { SkeletonBlock } from "../ui/Skeleton"
import { ShortfallSheet } from "./ShortfallSheet"

type Props = { blockedAction: BlockedAction; schoolId: string }

/** A guardian cannot move money, so this sheet asks the owner to. */
export function GuardianShortfallSheet({ blockedAction, schoolId }: Props): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const { requestId } = useRequestId()
	const ownerName = mapResult(useFamily(), (family) => getFirstName(family.ownerName))

	async function requestTopUp(name: string): Promise<void> {
		await callFunction("requestOwnerTopUp", {
			requestId,
			schoolId,
			amountMinor: blockedAction.shortfall.shortfallMinor,
		})
		showSuccessToast(t("wallet.shortfall.ownerAsked", { name }))
		clearBlockedAction()
	}

	return (
		<ShortfallSheet blockedAction={blockedAction} message={t("wallet.shortfall.guardianMessage")}>
			<QueryView
				isCompact
				result={ownerName}
				skeleton={<SkeletonBlock height={theme.size.button} radius="button" />}
			>
				{(name) => (
					<Button
						requiresNetwork
						label={t("wallet.shortfall.askOwner", { name })}
						onPress={() => requestTopUp(name)}
					/>
				)}
			</QueryView>
		</ShortfallSheet>
	)
}
