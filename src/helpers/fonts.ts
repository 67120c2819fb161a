import { BalooBhaijaan2_500Medium } from "@expo-google-fonts/baloo-bhaijaan-2/500Medium"
import { BalooBhaijaan2_700Bold } from "@expo-google-fonts/baloo-bhaijaan-2/700Bold"
import { Nunito_600SemiBold } from "@expo-google-fonts/nunito/600SemiBold"
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold"

export const fontAssets = {
	BalooBhaijaan2_500Medium,
	BalooBhaijaan2_700Bold,
	Nunito_600SemiBold,
	Nunito_800ExtraBold,
	Ionicons: require("@react-native-vector-icons/ionicons/fonts/Ionicons.ttf"),
}
