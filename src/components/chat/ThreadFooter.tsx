import type { InboxEntry } from "@najma/domain"
import type { ReactElement } from "react"
import { useContactBlock } from "../../hooks/chat/useContactBlock"
import { useLocale } from "../../hooks/useLocale"
import { Button } from "../ui/Button"
import { Notice } from "../ui/Notice"
import { MessageComposer } from "./MessageComposer"

type Props = { entry: InboxEntry; onSend: (text: string) => Promise<void> }

/** The composer, or the reason why the user cannot write. */
export function ThreadFooter({ entry, onSend }: Props): ReactElement {
	const { t } = useLocale()
	const { isBlockedByUser, isBlockedByContact, setBlocked } = useContactBlock(entry)
	const name = entry.contactName

	if (isBlockedByUser) {
		return (
			<>
				<Notice tone="orange" icon="ban" message={t("chat.block.byYou", { name })} />
				<Button
					requiresNetwork
					variant="surface"
					label={t("chat.block.unblock")}
					onPress={() => setBlocked(false)}
				/>
			</>
		)
	}
	if (entry.isClosed) return <Notice icon="lock-closed" message={t("chat.thread.closed")} />
	if (isBlockedByContact)
		return <Notice tone="orange" icon="ban" message={t("chat.block.byContact", { name })} />
	return <MessageComposer onSend={onSend} />
}
