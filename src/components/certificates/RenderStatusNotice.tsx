import type { Certificate } from "@najma/domain"
import type { ReactElement } from "react"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { Button } from "../ui/Button"
import { Notice } from "../ui/Notice"

/** Replaces the download buttons until the files are ready. */
export function RenderStatusNotice({ certificate }: { certificate: Certificate }): ReactElement {
	const { t } = useLocale()
	const callFunction = useCallFunction()

	if (certificate.status !== "failed")
		return <Notice tone="orange" icon="hourglass-outline" message={t("certificates.detail.preparing")} />
	return (
		<>
			<Notice tone="red" icon="alert-circle" message={t("certificates.detail.failed")} />
			<Button
				label={t("common.retry")}
				icon="refresh"
				requiresNetwork
				onPress={() => callFunction("retryCertificate", { certificateId: certificate.id })}
			/>
		</>
	)
}
