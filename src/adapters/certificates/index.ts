import type { CertificatesServices } from "../../services/certificates"
import { documentPicker } from "./documentPicker"
import { downloadStore } from "./downloadStore"

export const certificatesAdapters: CertificatesServices = { documentPicker, downloadStore }
