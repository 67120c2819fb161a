import { type Child, getFirstName } from "@najma/domain"
import { memo, type ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { Avatar } from "../ui/Avatar"
import { ConfirmButton } from "../ui/ConfirmButton"
import { ListRow } from "../ui/ListRow"
import { IconText } from "./IconText"

type Props = { eventId: string; child: Child; canCancel: boolean }

export const RegisteredChildRow = memo(function RegisteredChildRow({
	eventId,
	child,
	canCancel,
}: Props): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()
	const name = getFirstName(child.name)

	async function cancelRegistration(): Promise<void> {
		await callFunction("cancelEventRegistration", { eventId, childId: child.id })
		showSuccessToast(t("events.registration.cancelled"))
	}

	const cancelButton = (
		<ConfirmButton
			label={t("common.cancel")}
			accessibilityLabel={t("events.registration.cancelNamed", { name })}
			variant="surface"
			size="small"
			confirmation={{
				illustration: "ticket",
				title: t("events.registration.cancelTitle", { name }),
				message: t("events.registration.cancelMessage"),
				confirmLabel: t("events.registration.cancel"),
				cancelLabel: t("events.registration.keep"),
				isDestructive: true,
			}}
			onConfirm={cancelRegistration}
		/>
	)

	return (
		<ListRow
			leading={<Avatar person={child} size={48} />}
			title={child.name}
			subtitle={<IconText icon="checkmark-circle" color="green" text={t("events.registration.registered")} />}
			action={canCancel && cancelButton}
		/>
	)
})
