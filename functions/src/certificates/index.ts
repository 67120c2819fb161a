import { certificateJobsCollection } from "@najma/domain"
import { onDocumentCreated } from "firebase-functions/firestore"
import type { ServerArea } from "../core/area"
import { checkReportCards } from "./checkReportCards"
import { correctCertificate } from "./correctCertificate"
import { correctReportCard } from "./correctReportCard"
import { correctUploadedCertificate } from "./correctUploadedCertificate"
import { expireCertificateJobs } from "./expireCertificateJobs"
import { issueCertificates } from "./issueCertificates"
import { issueReportCards } from "./issueReportCards"
import { markCertificateOpened } from "./markCertificateOpened"
import { previewCertificate, previewReportCard } from "./previews"
import { retryCertificate } from "./retryCertificate"
import { revokeCertificates } from "./revokeCertificates"
import { runCertificateJob } from "./runCertificateJob"
import { uploadCertificate } from "./uploadCertificate"

export const certificatesArea: ServerArea<"certificates"> = {
	handlers: {
		checkReportCards,
		correctCertificate,
		correctReportCard,
		correctUploadedCertificate,
		issueCertificates,
		issueReportCards,
		markCertificateOpened,
		previewCertificate,
		previewReportCard,
		retryCertificate,
		revokeCertificates,
		uploadCertificate,
	},
	jobs: { expireCertificateJobs: { schedule: "every 5 minutes", run: expireCertificateJobs } },
	memory: "1GiB",
	createExtraFunctions: (context) => ({
		runCertificateJob: onDocumentCreated(
			{
				document: `${certificateJobsCollection.name}/{jobId}`,
				memory: "1GiB",
				// Drawing is bound by the CPU, so a second job is better served by a second instance.
				concurrency: 1,
				timeoutSeconds: 300,
				retry: true,
			},
			async ({ params }) => {
				// An event can arrive for a job that another run has finished and deleted.
				const job = await context.database.find(certificateJobsCollection, params.jobId)
				if (job) await runCertificateJob(context, job)
			},
		),
	}),
}
