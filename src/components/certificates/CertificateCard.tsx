import { type Certificate, formatDate } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { Image } from "expo-image"
import { memo, type ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { theme } from "../../helpers/theme"
import { getRemoteFile } from "../../hooks/certificates/useDownload"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { AppText } from "../ui/AppText"
import { Card } from "../ui/Card"
import { Illustration } from "../ui/Illustration"
import { Column, Row } from "../ui/Layout"
import { Pill } from "../ui/Pill"
import { A4_ASPECT_RATIO, KIND_TONES } from "./appearance"
import { DownloadIconButton } from "./DownloadIconButton"
import { RenderStatusPill } from "./RenderStatusPill"

export const CertificateCard = memo(function CertificateCard({
	certificate,
}: {
	certificate: Certificate
}): ReactElement {
	const { t, language } = useLocale()
	const navigation = useNavigation()
	const user = useCurrentUser()
	const { id, kind, status, files } = certificate
	const tone = KIND_TONES[kind]
	const file = getRemoteFile(certificate, language)
	const newLabel = t(certificate.revision > 1 ? "certificates.status.corrected" : "certificates.status.new")

	function openDetail(): void {
		navigation.navigate("CertificateDetail", { certificateId: id, listedCertificate: certificate })
	}

	return (
		<View>
			<Card onPress={openDetail} style={styles.card}>
				<View style={[styles.thumbnail, { backgroundColor: theme.tones[tone].fill }]}>
					<Column aria-hidden align="center" justify="center" style={styles.page}>
						<Illustration name={certificate.emblem} size={36} />
						{files && (
							<Image
								source={files[language].previewUrl}
								recyclingKey={id}
								contentFit="cover"
								style={StyleSheet.absoluteFill}
							/>
						)}
					</Column>
				</View>
				<Column fill gap="xs" justify="center">
					<Row wrap gap="xs">
						<Pill tone={tone} label={certificate.label[language]} />
						{status !== "ready" && <RenderStatusPill status={status} />}
						{status === "ready" && !certificate.openedByIds.includes(user.id) && (
							<Pill tone="pink" label={newLabel} />
						)}
					</Row>
					<AppText bold size="subtitle" numberOfLines={3}>
						{certificate.title[language]}
					</AppText>
					<Column style={styles.details}>
						<AppText size="small" color="textSecondary" numberOfLines={1}>
							{certificate.issuerName[language]}
						</AppText>
						<AppText size="small" color="textSecondary">
							{formatDate(certificate.issuedDate, language)}
						</AppText>
					</Column>
				</Column>
			</Card>
			{file && (
				<View style={styles.downloadButton}>
					<DownloadIconButton key={file.url} file={file} title={certificate.title[language]} />
				</View>
			)}
		</View>
	)
})

const styles = StyleSheet.create({
	card: { flexDirection: "row", gap: theme.spacing.md, padding: theme.spacing.md },
	thumbnail: {
		width: "34%",
		justifyContent: "center",
		padding: theme.spacing.md,
		borderRadius: theme.radius.field,
	},
	page: {
		width: "100%",
		aspectRatio: A4_ASPECT_RATIO,
		backgroundColor: theme.colors.surface,
		...theme.shadow.card,
	},
	details: { minHeight: theme.size.touchTarget, marginEnd: theme.size.touchTarget + theme.spacing.xs },
	downloadButton: { position: "absolute", end: theme.spacing.md, bottom: theme.spacing.md },
})
