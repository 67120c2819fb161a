import {
	AppError,
	CHILD_LOGIN_CALLABLE,
	type ChildLoginInput,
	type ChildLoginOutput,
	type ErrorCode,
	hasErrorCode,
	type Language,
} from "@najma/domain"
import {
	type Auth,
	type AuthError,
	createUserWithEmailAndPassword,
	EmailAuthProvider,
	reauthenticateWithCredential,
	reload,
	sendEmailVerification,
	sendPasswordResetEmail,
	signInWithCustomToken,
	signInWithEmailAndPassword,
	updatePassword,
	type User,
} from "firebase/auth"
import type { Backend } from "./backend"

const ERROR_CODES_BY_AUTH_CODE: Record<string, ErrorCode> = {
	"auth/email-already-in-use": "email-in-use",
	"auth/invalid-credential": "wrong-credentials",
	"auth/network-request-failed": "network",
	"auth/password-does-not-meet-requirements": "weak-password",
	"auth/too-many-requests": "too-many-attempts",
	"auth/user-disabled": "account-disabled",
	"auth/user-not-found": "wrong-credentials",
	"auth/user-token-expired": "unauthenticated",
	"auth/weak-password": "weak-password",
	"auth/wrong-password": "wrong-credentials",
}

function throwAppError(error: AuthError): never {
	throw new AppError(ERROR_CODES_BY_AUTH_CODE[error.code] ?? "unexpected", error.message)
}

// A warm start draws the app before Firebase Auth has restored its user.
async function getAuthUser(auth: Auth): Promise<User> {
	await auth.authStateReady()
	if (!auth.currentUser) throw new AppError("unauthenticated", "auth.currentUser is null")
	return auth.currentUser
}

export async function createAuthUser(auth: Auth, email: string, password: string): Promise<void> {
	await createUserWithEmailAndPassword(auth, email, password).catch(throwAppError)
}

export async function signInWithPassword(auth: Auth, email: string, password: string): Promise<void> {
	await signInWithEmailAndPassword(auth, email, password).catch(throwAppError)
}

export async function signInWithLoginCode(
	auth: Auth,
	backend: Backend,
	input: ChildLoginInput,
): Promise<"signedIn" | "awaitingOwner"> {
	const { token } = (await backend.invokeCallable(CHILD_LOGIN_CALLABLE, input)) as ChildLoginOutput
	if (token === null) return "awaitingOwner"
	await signInWithCustomToken(auth, token).catch(throwAppError)
	return "signedIn"
}

export async function sendVerificationLink(auth: Auth, language: Language): Promise<void> {
	auth.languageCode = language
	await sendEmailVerification(await getAuthUser(auth)).catch(throwAppError)
}

export async function fetchIsEmailVerified(auth: Auth): Promise<boolean> {
	const user = await getAuthUser(auth)
	if (!user.emailVerified) await reload(user).catch(throwAppError)
	return user.emailVerified
}

/** Succeeds for an unknown email too, so that the form does not reveal who has an account. */
export async function sendPasswordResetLink(auth: Auth, email: string, language: Language): Promise<void> {
	auth.languageCode = language
	await sendPasswordResetEmail(auth, email).catch((error: AuthError) => {
		if (error.code !== "auth/user-not-found") throwAppError(error)
	})
}

/** Checks the password and renews the ID token's `auth_time`. */
export async function reauthenticateUser(auth: Auth, password: string): Promise<void> {
	const user = await getAuthUser(auth)
	const credential = EmailAuthProvider.credential(user.email ?? "", password)
	try {
		await reauthenticateWithCredential(user, credential).catch(throwAppError)
	} catch (error) {
		throw hasErrorCode(error, "wrong-credentials") ? new AppError("wrong-password", error.message) : error
	}
}

export async function changePassword(auth: Auth, password: string, newPassword: string): Promise<void> {
	await reauthenticateUser(auth, password)
	await updatePassword(await getAuthUser(auth), newPassword).catch(throwAppError)
}
