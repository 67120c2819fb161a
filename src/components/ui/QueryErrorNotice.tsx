import type { ReactElement } from "react"
import { getErrorMessage } from "../../helpers/errorMessages"
import type { LiveResult } from "../../hooks/useLiveQuery"
import { useLocale } from "../../hooks/useLocale"
import { Button } from "./Button"
import { Notice } from "./Notice"

/** Reports the failure of a query that has no loading or empty state. The Offline banner already covers "offline". */
export function QueryErrorNotice({
	result: { error, retryQuery },
}: {
	result: LiveResult<unknown>
}): ReactElement | null {
	const { t, language } = useLocale()

	if (!error || error.code === "offline") return null

	return (
		<Notice tone="red" icon="alert-circle" message={getErrorMessage(error, language)}>
			<Button label={t("common.retry")} variant="surface" size="small" onPress={retryQuery} />
		</Notice>
	)
}
