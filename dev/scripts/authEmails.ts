import { getEnvironmentAddress, getHostAndPort, PROJECT_ID } from "../emulators/ports"

type AuthEmail = { requestType: string; email: string; oobLink: string }

/** Returns the unused links that the Auth emulator holds instead of sending email. */
export async function listAuthEmails(): Promise<AuthEmail[]> {
	const host = getHostAndPort(getEnvironmentAddress(), "auth")
	const response = await fetch(`http://${host}/emulator/v1/projects/${PROJECT_ID}/oobCodes`)
	const { oobCodes } = (await response.json()) as { oobCodes: AuthEmail[] }
	return oobCodes
}
