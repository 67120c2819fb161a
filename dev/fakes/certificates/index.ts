import type { Backend } from "../../../src/services/backend"
import type { CertificatesServices } from "../../../src/services/certificates"

export type CertificatesFakes = CertificatesServices

export function createCertificatesFakes(_backend: Backend): CertificatesFakes {
	return {}
}
