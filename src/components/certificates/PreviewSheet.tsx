import { getTranslate, type Language, LANGUAGES, type OperationOutput } from "@najma/domain"
import { type ReactElement, type ReactNode, useState } from "react"
import { useWindowDimensions, View } from "react-native"
import { useLocale } from "../../hooks/useLocale"
import { Chip } from "../ui/Chip"
import { ConfirmSheet } from "../ui/ConfirmSheet"
import { Column, Row } from "../ui/Layout"
import { A4_ASPECT_RATIO } from "./appearance"
import { PagePreview } from "./PagePreview"

export type DraftPreview = OperationOutput<"previewCertificate">

type Props = {
	/** The sheet shows while this is set. */
	preview: DraftPreview | null
	confirmLabel: string
	onConfirm: () => Promise<void>
	onClose: () => void
	/** Warnings, above the buttons. */
	children?: ReactNode
}

/** The fraction of the screen's height that leaves the buttons visible below the page. */
const PAGE_HEIGHT_RATIO = 0.44

function DraftPage({ preview }: { preview: DraftPreview }): ReactElement {
	const { t, language } = useLocale()
	const { height } = useWindowDimensions()
	const [selectedLanguage, setSelectedLanguage] = useState<Language | null>(null)
	const pageLanguage = selectedLanguage ?? language

	return (
		<Column align="center" gap="md">
			<Row gap="sm">
				{LANGUAGES.map((option) => (
					<Chip
						key={option}
						role="radio"
						label={getTranslate(option)("common.languageName")}
						isSelected={option === pageLanguage}
						onPress={() => setSelectedLanguage(option)}
					/>
				))}
			</Row>
			<View style={{ width: height * PAGE_HEIGHT_RATIO * A4_ASPECT_RATIO }}>
				<PagePreview
					uri={`data:image/jpeg;base64,${preview.jpegBase64[pageLanguage]}`}
					accessibilityLabel={t("certificates.form.previewOf", { name: preview.childName })}
				/>
			</View>
		</Column>
	)
}

/** Shows the page as the server renders it, and asks before issuing. */
export function PreviewSheet({ preview, children, ...sheetProps }: Props): ReactElement {
	const { t } = useLocale()
	return (
		<ConfirmSheet
			{...sheetProps}
			isVisible={preview !== null}
			title={t("certificates.form.preview")}
			cancelLabel={t("common.discard.cancel")}
		>
			{preview && <DraftPage preview={preview} />}
			{children}
		</ConfirmSheet>
	)
}
