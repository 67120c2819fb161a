/** Returns a time zone where it is now 12:00 to 12:59, so that a test on the real clock crosses no daily deadline. */
export function getMiddayTimeZone() {
	// The sign of an Etc/GMT zone is inverted: Etc/GMT+3 is three hours behind UTC.
	const hoursBehindUtc = new Date().getUTCHours() - 12
	return `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`
}
