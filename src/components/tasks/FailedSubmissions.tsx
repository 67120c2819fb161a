import type { ReactElement } from "react"
import { getErrorMessage } from "../../helpers/errorMessages"
import { useSubmissions } from "../../hooks/tasks/useSubmissions"
import { useLocale } from "../../hooks/useLocale"
import { useOutbox } from "../../hooks/useOutbox"
import { getOutboxError } from "../../stores/outbox"
import { Button } from "../ui/Button"
import { Row } from "../ui/Layout"
import { Notice } from "../ui/Notice"

/** Shows each submission or photo that the server rejected, with Retry and Delete. */
export function FailedSubmissions({ taskId }: { taskId?: string }): ReactElement[] {
	const { t, language } = useLocale()
	const { retryItem, removeItem } = useOutbox()

	return useSubmissions()
		.failedItems.filter(({ input }) => taskId === undefined || input.taskId === taskId)
		.map((item) => (
			<Notice
				key={item.id}
				tone="red"
				icon="alert-circle"
				message={t(item.upload ? "tasks.child.photoFailed" : "tasks.child.submissionFailed", {
					reason: getErrorMessage(getOutboxError(item), language),
				})}
			>
				<Row gap="sm">
					<Button
						label={t("common.retry")}
						variant="surface"
						size="small"
						fill
						onPress={() => retryItem(item.id)}
					/>
					<Button
						label={t("common.delete")}
						variant="dangerLink"
						size="small"
						fill
						onPress={() => removeItem(item.id)}
					/>
				</Row>
			</Notice>
		))
}
