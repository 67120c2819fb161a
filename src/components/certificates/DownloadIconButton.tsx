import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useDownload } from "../../hooks/certificates/useDownload"
import { useLocale } from "../../hooks/useLocale"
import type { RemoteFile } from "../../services/certificates"
import { IconButton } from "../ui/IconButton"

export function DownloadIconButton({ file, title }: { file: RemoteFile; title: string }): ReactElement {
	const { t } = useLocale()
	const { status, downloadFile, shareFile } = useDownload(file)

	async function saveFile(): Promise<void> {
		await downloadFile()
		showSuccessToast(t("certificates.download.done"), {
			label: t("certificates.download.openShort"),
			onPress: shareFile,
		})
	}

	if (status === "saved") {
		return (
			<IconButton
				icon="open-outline"
				variant="secondary"
				accessibilityLabel={t("certificates.download.openNamed", { title })}
				onPress={shareFile}
			/>
		)
	}
	return (
		<IconButton
			icon={status === "failed" ? "refresh" : "download-outline"}
			variant="muted"
			accessibilityLabel={t("certificates.download.downloadNamed", { title })}
			requiresNetwork
			disabled={status === "downloading"}
			onPress={saveFile}
		/>
	)
}
