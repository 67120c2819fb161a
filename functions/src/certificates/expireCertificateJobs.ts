import { MINUTE_MS, queryCertificateJobs } from "@najma/domain"
import type { ServerContext } from "../core/context"
import { abandonCertificateJob } from "./runCertificateJob"

const JOB_TIMEOUT_MS = 15 * MINUTE_MS

/** Ends the jobs that their trigger's retries never finished, so that no document stays "preparing". */
export function expireCertificateJobs(context: ServerContext): Promise<void> {
	const latestCreatedAt = new Date(context.clock.getNow().getTime() - JOB_TIMEOUT_MS).toISOString()
	return context.database.processEach(queryCertificateJobs(latestCreatedAt), (job) =>
		abandonCertificateJob(context, job),
	)
}
