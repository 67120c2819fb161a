import { CertificateBatchScreen } from "../../screens/certificates/CertificateBatchScreen"
import { CertificateDetailScreen } from "../../screens/certificates/CertificateDetailScreen"
import { CertificatesScreen } from "../../screens/certificates/CertificatesScreen"
import { CorrectCertificateScreen } from "../../screens/certificates/CorrectCertificateScreen"
import { IssuedCertificatesScreen } from "../../screens/certificates/IssuedCertificatesScreen"
import { NewCertificateScreen } from "../../screens/certificates/NewCertificateScreen"
import { ReportCardsScreen } from "../../screens/certificates/ReportCardsScreen"
import { UploadCertificateScreen } from "../../screens/certificates/UploadCertificateScreen"
import type { ScreenDefinitions } from "../screenDefinition"

const FAMILY_MEMBERS = ["parent", "guardian", "child"] as const
const ISSUERS = ["teacher", "admin"] as const

export const certificatesScreens = {
	Certificates: { component: CertificatesScreen, access: FAMILY_MEMBERS, path: "certificates" },
	CertificateDetail: {
		component: CertificateDetailScreen,
		access: [...FAMILY_MEMBERS, ...ISSUERS],
		path: "certificates/:certificateId",
	},
	IssuedCertificates: { component: IssuedCertificatesScreen, access: ISSUERS, path: "certificates" },
	CertificateBatch: {
		component: CertificateBatchScreen,
		access: ISSUERS,
		path: "certificates/batches/:batchId",
	},
	NewCertificate: { component: NewCertificateScreen, access: ISSUERS, path: "certificates/new/:grade" },
	ReportCards: { component: ReportCardsScreen, access: ISSUERS, path: "certificates/reports/:grade" },
	UploadCertificate: {
		component: UploadCertificateScreen,
		access: ISSUERS,
		path: "certificates/upload/:grade",
	},
	CorrectCertificate: { component: CorrectCertificateScreen, access: ISSUERS },
} satisfies ScreenDefinitions
