import { fillField, pressButton, pressRole } from "./interactions"

export async function submitSignUpForm({ email, password }: { email: string; password: string }) {
	await fillField("Full name", "Sara Haddad")
	await fillField("Email", email)
	await fillField("Phone", "+966 50 123 4567")
	await fillField("Password", password)
	await pressRole("checkbox", "I accept the terms and privacy policy")
	await pressButton("Create account")
}
