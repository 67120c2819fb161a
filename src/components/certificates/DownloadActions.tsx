import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useDownload } from "../../hooks/certificates/useDownload"
import { useIsNarrow } from "../../hooks/useIsNarrow"
import { useIsOffline } from "../../hooks/useIsOffline"
import { useLocale } from "../../hooks/useLocale"
import type { RemoteFile } from "../../services/certificates"
import { AppText } from "../ui/AppText"
import { Button } from "../ui/Button"
import { Icon } from "../ui/Icon"
import { Row } from "../ui/Layout"
import { ProgressBar } from "../ui/ProgressBar"

export function DownloadActions({ file }: { file: RemoteFile }): ReactElement {
	const { t } = useLocale()
	const isNarrow = useIsNarrow()
	const isOffline = useIsOffline()
	const { status, ratio, downloadFile, shareFile } = useDownload(file)
	const isDownloading = status === "downloading"
	const fileType = file.contentType === "application/pdf" ? "pdf" : "image"

	async function saveFile(): Promise<void> {
		await downloadFile()
		showSuccessToast(t("certificates.download.done"))
	}

	if (status === "saved") {
		return (
			<>
				<Row gap="xs" justify="center">
					<Icon name="checkmark-circle" size={18} color="green" />
					<AppText size="small" color="green">
						{t("certificates.download.saved")}
					</AppText>
				</Row>
				<Button label={t("certificates.download.open")} icon="open-outline" onPress={shareFile} />
			</>
		)
	}
	return (
		<>
			{isDownloading && (
				<ProgressBar
					value={ratio}
					max={1}
					color="primary"
					accessibilityLabel={t("certificates.download.progress")}
				/>
			)}
			<Row align="stretch">
				<Button
					label={t("common.share")}
					icon={isNarrow ? undefined : "share-outline"}
					variant="surface"
					disabled={isOffline || isDownloading}
					onPress={shareFile}
				/>
				<Button
					fill
					label={t(`certificates.download.${status === "failed" ? "retry" : fileType}`)}
					icon={status === "failed" ? "refresh" : "download-outline"}
					requiresNetwork
					isLoading={isDownloading}
					onPress={saveFile}
				/>
			</Row>
		</>
	)
}
