import { signInWithCustomToken } from "firebase/auth"
import type { Services } from "../../src/services/services"

export async function switchAccount({ auth, backend }: Services, userId: string): Promise<void> {
	await signInWithCustomToken(auth, String(await backend.invokeCallable("createDevToken", { userId })))
}
