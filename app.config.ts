import type { ExpoConfig } from "expo/config"
import englishTexts from "./assets/locales/en.json"
import { version } from "./package.json"

const APPLICATION_ID = "app.najma.mobile"
const permissionTexts = englishTexts.ios

const config: ExpoConfig = {
	name: "Najma",
	slug: "najma",
	scheme: "najma",
	version,
	platforms: ["ios", "android"],
	orientation: "portrait",
	userInterfaceStyle: "light",
	backgroundColor: "#ECF2FF",
	icon: "./assets/icon.png",
	locales: { en: "./assets/locales/en.json", ar: "./assets/locales/ar.json" },
	ios: {
		bundleIdentifier: APPLICATION_ID,
		config: { usesNonExemptEncryption: false },
		infoPlist: { CFBundleAllowMixedLocalizations: true },
	},
	android: {
		package: APPLICATION_ID,
		// A backup would copy the session and children's records off the phone.
		allowBackup: false,
		// Expo's template declares it, and the app draws over no other app.
		blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
		adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#2A2F6B" },
		googleServicesFile: process.env.GOOGLE_SERVICES_JSON || undefined,
	},
	plugins: [
		"expo-font",
		"expo-image",
		"expo-web-browser",
		"@react-native-community/datetimepicker",
		["expo-splash-screen", { image: "./assets/logo.png", imageWidth: 116, backgroundColor: "#ECF2FF" }],
		["expo-localization", { supportsRTL: false, supportedLocales: ["en", "ar"] }],
		[
			"expo-notifications",
			{ icon: "./assets/notification-icon.png", color: "#CC2A66", defaultChannel: "default" },
		],
		[
			"expo-image-picker",
			{
				photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
				cameraPermission: permissionTexts.NSCameraUsageDescription,
				microphonePermission: false,
			},
		],
		[
			"expo-camera",
			{
				cameraPermission: permissionTexts.NSCameraUsageDescription,
				microphonePermission: false,
				recordAudioAndroid: false,
			},
		],
		[
			"expo-location",
			{
				locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
				locationAlwaysPermission: false,
				locationAlwaysAndWhenInUsePermission: false,
				// Never requested, but the App Store rejects a build that links Core Motion without this text.
				motionUsagePermission: permissionTexts.NSMotionUsageDescription,
			},
		],
		[
			"react-native-nfc-manager",
			{ nfcPermission: permissionTexts.NFCReaderUsageDescription, includeNdefEntitlement: false },
		],
		[
			"react-native-maps",
			{
				androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_API_KEY,
				iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_API_KEY,
			},
		],
	],
}

export default config
