import type { Backend } from "../../../src/services/backend"
import type { CertificatesServices } from "../../../src/services/certificates"
import { ONE_PIXEL_PNG_BASE64 } from "../samplePhoto"
import { createFakeDownloadStore, type FakeDownloadStore } from "./fakeDownloadStore"

export type CertificatesFakes = CertificatesServices & { downloadStore: FakeDownloadStore }

export function createCertificatesFakes(_backend: Backend): CertificatesFakes {
	return {
		documentPicker: { pickDocument: async () => ({ name: "scan.png", base64: ONE_PIXEL_PNG_BASE64 }) },
		downloadStore: createFakeDownloadStore(),
	}
}
