import { type Certificate, formatDate, type Language } from "@najma/domain"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { theme } from "../../helpers/theme"
import { AppText } from "../ui/AppText"
import { Column } from "../ui/Layout"
import { IllustrationTile } from "../ui/Tile"
import { KIND_TONES } from "./appearance"
import { PagePreview } from "./PagePreview"

type Props = { certificate: Certificate; pageLanguage: Language }

/** A document's preview. Its words show as text until the image does, and are its label for a screen reader. */
export function CertificatePage({ certificate, pageLanguage }: Props): ReactElement {
	const { heading, label, title, childName, body, issuerName } = certificate
	const tone = KIND_TONES[certificate.kind]
	const citation = body?.type === "citation" ? body.text[pageLanguage] : ""
	const description = [
		heading[pageLanguage],
		label[pageLanguage],
		title[pageLanguage],
		childName,
		citation,
		issuerName[pageLanguage],
		formatDate(certificate.issuedDate, pageLanguage),
	]

	const placeholder = (
		<Column align="center" gap="md" style={styles.placeholder}>
			<IllustrationTile name={certificate.emblem} tone={tone} size={80} />
			<AppText bold size="title" align="center" numberOfLines={2}>
				{title[pageLanguage]}
			</AppText>
			<AppText bold size="headline" color={tone} align="center" numberOfLines={2}>
				{childName}
			</AppText>
			<AppText size="small" color="textSecondary" align="center" numberOfLines={4}>
				{citation}
			</AppText>
		</Column>
	)
	return (
		<PagePreview
			uri={certificate.files?.[pageLanguage].previewUrl}
			accessibilityLabel={description.filter(Boolean).join("\n")}
			placeholder={placeholder}
		/>
	)
}

const styles = StyleSheet.create({ placeholder: { flexShrink: 1, padding: theme.spacing.xl } })
