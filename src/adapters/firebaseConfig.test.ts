import { getFirebaseConfig } from "./firebaseConfig"

it("names each missing environment variable", () => {
	Object.assign(process.env, {
		EXPO_PUBLIC_FIREBASE_API_KEY: "",
		EXPO_PUBLIC_FIREBASE_PROJECT_ID: "najma",
		EXPO_PUBLIC_FIREBASE_APP_ID: "",
	})

	expect(getFirebaseConfig).toThrow(
		"Missing environment variables: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID.",
	)
})
