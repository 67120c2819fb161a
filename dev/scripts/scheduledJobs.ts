import { serverAreas } from "../../functions/src/areas"
import type { ServerContext } from "../../functions/src/core/context"

const JOB_INTERVAL_MS = 30_000

/** The emulator never fires a schedule, so this runs each job at startup and again after each JOB_INTERVAL_MS. */
export function startScheduledJobs(context: ServerContext): void {
	async function runJobs(): Promise<void> {
		for (const { jobs = {} } of Object.values(serverAreas)) {
			for (const [jobName, job] of Object.entries(jobs)) {
				await job.run(context).catch((error: unknown) => console.error(`job=${jobName} failed`, error))
			}
		}
		setTimeout(runJobs, JOB_INTERVAL_MS)
	}
	void runJobs()
}
