import { childrenCollection, hasCodeExpired, loginCodesCollection } from "@najma/domain"
import { callAsUser, type LocalContext } from "../emulators/localServer"
import { SEED_ACCOUNTS } from "../seed/accounts"
import { listAuthEmails } from "./authEmails"

const POLL_INTERVAL_MS = 3000
const SEED_CHILDREN = [SEED_ACCOUNTS.layla, SEED_ACCOUNTS.omar, SEED_ACCOUNTS.noor]

const printedLines = new Set<string>()

function printLineOnce(line: string): void {
	if (!printedLines.has(line)) console.log(line)
	printedLines.add(line)
}

async function handleAuthEmails(): Promise<void> {
	for (const { requestType, email, oobLink } of await listAuthEmails()) {
		if (requestType === "VERIFY_EMAIL") await fetch(oobLink)
		if (requestType === "PASSWORD_RESET")
			printLineOnce(`Password reset for ${email}: ${oobLink}&newPassword=NEW_PASSWORD`)
	}
}

async function getOrIssueLoginCode(context: LocalContext, childId: string): Promise<string> {
	const code = await context.database.find(loginCodesCollection, childId)
	if (code && code.status !== "used" && !hasCodeExpired(code, context.clock.getNow())) return code.loginCode
	const { loginCode } = await callAsUser(context, SEED_ACCOUNTS.parent.id, "issueLoginCode", { childId })
	return loginCode
}

async function printLoginCodes(context: LocalContext): Promise<void> {
	for (const { id } of SEED_CHILDREN) {
		const child = await context.database.find(childrenCollection, id)
		if (child) printLineOnce(`Sign-in code for ${child.name}: ${await getOrIssueLoginCode(context, id)}`)
	}
}

/** Follows verification links, prints password reset links, and keeps a printed sign-in code for each seeded child. */
export function startAccountAutomation(context: LocalContext): void {
	async function pollEmulators(): Promise<void> {
		await Promise.all([handleAuthEmails(), printLoginCodes(context)]).catch((error: unknown) =>
			console.error("account automation failed", error),
		)
		setTimeout(pollEmulators, POLL_INTERVAL_MS)
	}
	void pollEmulators()
}
