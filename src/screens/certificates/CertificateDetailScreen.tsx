import type { Certificate, Language } from "@najma/domain"
import type { StaticScreenProps } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { CertificatePage } from "../../components/certificates/CertificatePage"
import { DownloadActions } from "../../components/certificates/DownloadActions"
import { IssuerCard } from "../../components/certificates/IssuerCard"
import { NextMilestones } from "../../components/certificates/NextMilestones"
import { RenderStatusNotice } from "../../components/certificates/RenderStatusNotice"
import { ReportFigures } from "../../components/certificates/ReportFigures"
import { StaffActions } from "../../components/certificates/StaffActions"
import { IconButton } from "../../components/ui/IconButton"
import { QueryScreen } from "../../components/ui/QueryScreen"
import { Screen } from "../../components/ui/Screen"
import { SkeletonBlock, SkeletonRows } from "../../components/ui/Skeleton"
import { useCertificate } from "../../hooks/certificates/useCertificates"
import { getRemoteFile } from "../../hooks/certificates/useDownload"
import { useOpenedReceipt } from "../../hooks/certificates/useOpenedReceipt"
import { useChild } from "../../hooks/family/useChild"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"

type Props = StaticScreenProps<{ certificateId: string; listedCertificate?: Certificate }>

function ChildMilestones({ childId }: { childId: string }): ReactElement | null {
	const { data: child } = useChild(childId)
	return child ? <NextMilestones child={child} /> : null
}

function CertificateDetail({ certificate }: { certificate: Certificate }): ReactElement {
	const { t, language } = useLocale()
	const isStaff = useCurrentUser().role === "staff"
	const [selectedLanguage, setSelectedLanguage] = useState<Language | null>(null)
	useOpenedReceipt(certificate)

	const { body } = certificate
	const pageLanguage = selectedLanguage ?? language
	const otherLanguage = pageLanguage === "ar" ? "en" : "ar"
	const file = getRemoteFile(certificate, pageLanguage)

	return (
		<Screen
			title={certificate.label[language]}
			offlineMessage={t("certificates.download.offline")}
			headerActions={
				body && (
					<IconButton
						icon="language"
						accessibilityLabel={t(`certificates.detail.showIn.${otherLanguage}`)}
						onPress={() => setSelectedLanguage(otherLanguage)}
					/>
				)
			}
			footer={
				file ? (
					<DownloadActions key={file.url} file={file} />
				) : (
					<RenderStatusNotice certificate={certificate} />
				)
			}
		>
			<CertificatePage certificate={certificate} pageLanguage={pageLanguage} />
			{isStaff && <StaffActions certificate={certificate} />}
			{certificate.schoolId !== null && <IssuerCard certificate={certificate} />}
			{certificate.kind === "achievement" && <ChildMilestones childId={certificate.childId} />}
			{body?.type === "table" && <ReportFigures body={body} />}
		</Screen>
	)
}

export function CertificateDetailScreen({ route }: Props): ReactElement {
	const { t } = useLocale()
	const result = useCertificate(route.params.certificateId, route.params.listedCertificate)
	const skeleton = (
		<>
			<SkeletonBlock height={500} radius="tile" />
			<SkeletonRows rowCount={1} />
		</>
	)
	return (
		<QueryScreen title={t("certificates.title")} result={result} skeleton={skeleton}>
			{(certificate) => <CertificateDetail certificate={certificate} />}
		</QueryScreen>
	)
}
