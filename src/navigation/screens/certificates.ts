import { CertificateBatchScreen } from "../../screens/certificates/CertificateBatchScreen"
import { CertificateDetailScreen } from "../../screens/certificates/CertificateDetailScreen"
import { CertificatesScreen } from "../../screens/certificates/CertificatesScreen"
import { CorrectCertificateScreen } from "../../screens/certificates/CorrectCertificateScreen"
import { IssuedCertificatesScreen } from "../../screens/certificates/IssuedCertificatesScreen"
import { NewCertificateScreen } from "../../screens/certificates/NewCertificateScreen"
import { ReportCardsScreen } from "../../screens/certificates/ReportCardsScreen"
import { UploadCertificateScreen } from "../../screens/certificates/UploadCertificateScreen"
import { FAMILY_MEMBERS, TEACHING_STAFF } from "../accessGroups"
import type { ScreenDefinitions } from "../screenDefinition"

export const certificatesScreens = {
	Certificates: { component: CertificatesScreen, access: FAMILY_MEMBERS, path: "certificates" },
	CertificateDetail: {
		component: CertificateDetailScreen,
		access: [...FAMILY_MEMBERS, ...TEACHING_STAFF],
		path: "certificates/:certificateId",
	},
	IssuedCertificates: { component: IssuedCertificatesScreen, access: TEACHING_STAFF, path: "certificates" },
	CertificateBatch: {
		component: CertificateBatchScreen,
		access: TEACHING_STAFF,
		path: "certificates/batches/:batchId",
	},
	NewCertificate: {
		component: NewCertificateScreen,
		access: TEACHING_STAFF,
		path: "certificates/new/:grade",
	},
	ReportCards: { component: ReportCardsScreen, access: TEACHING_STAFF, path: "certificates/reports/:grade" },
	UploadCertificate: {
		component: UploadCertificateScreen,
		access: TEACHING_STAFF,
		path: "certificates/upload/:grade",
	},
	CorrectCertificate: { component: CorrectCertificateScreen, access: TEACHING_STAFF },
} satisfies ScreenDefinitions
