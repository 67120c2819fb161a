import { type Child, enrollmentsCollection, getFirstName } from "@najma/domain"
import type { ReactElement, ReactNode } from "react"
import { useLiveDocument } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { Notice } from "../ui/Notice"

/** Says why the school declined a child, in the school's words when it gave a reason. */
export function DeclineNotice({ child, children }: { child: Child; children?: ReactNode }): ReactElement {
	const { t } = useLocale()
	const note = useLiveDocument(enrollmentsCollection, child.id).data?.declineNote
	const message = note
		? t("family.enrollment.declineNote", { note })
		: t("family.enrollment.declinedMessage", { name: getFirstName(child.name) })
	return (
		<Notice tone="red" icon="alert-circle" message={message}>
			{children}
		</Notice>
	)
}
