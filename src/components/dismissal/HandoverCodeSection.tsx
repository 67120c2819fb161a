import {
	canManagePickup,
	getFirstName,
	getPicker,
	handoverCodesCollection,
	type PickupGroup,
} from "@najma/domain"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLiveDocument } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { Button } from "../ui/Button"
import { HeroMessageCard } from "../ui/HeroMessageCard"
import { Notice } from "../ui/Notice"
import { QueryView } from "../ui/QueryView"
import { SkeletonBlock } from "../ui/Skeleton"
import { HandoverCodeCard } from "./HandoverCodeCard"

/** Shows the handover code, or why the user cannot use or see it. */
export function HandoverCodeSection({ group }: { group: PickupGroup }): ReactElement {
	const { t } = useLocale()
	const user = useCurrentUser()
	const callFunction = useCallFunction()
	const canReadCode = canManagePickup(user, group)
	const codeResult = useLiveDocument(handoverCodesCollection, canReadCode ? group.id : null)
	const isPicker = user.id === group.pickerId
	const name = getFirstName(getPicker(group, t).name)

	async function renewCode(): Promise<void> {
		await callFunction("renewHandoverCode", { groupId: group.id })
		showSuccessToast(t("dismissal.code.renewed"))
	}

	if (!canReadCode) return <Notice icon="lock-closed" message={t("dismissal.code.hidden", { name })} />
	if (group.isCodeLocked) {
		return (
			<HeroMessageCard
				illustration="locked"
				title={t("dismissal.code.lockedTitle")}
				message={isPicker ? t("dismissal.code.lockedOwn") : t("dismissal.code.lockedOther", { name })}
			>
				{isPicker && (
					<Button label={t("dismissal.code.renew")} variant="surface" requiresNetwork onPress={renewCode} />
				)}
			</HeroMessageCard>
		)
	}
	return (
		<QueryView result={codeResult} isCompact skeleton={<SkeletonBlock height={144} />}>
			{({ handoverCode }) => <HandoverCodeCard groupId={group.id} handoverCode={handoverCode} />}
		</QueryView>
	)
}
