import type { CertificatesServices } from "../../services/certificates"

export const certificatesAdapters: CertificatesServices = {}
