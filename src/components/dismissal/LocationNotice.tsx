import type { ReactElement } from "react"
import { Linking } from "react-native"
import { useLocale } from "../../hooks/useLocale"
import { useDeviceLocationStore } from "../../stores/deviceLocation"
import { Button } from "../ui/Button"
import { Notice } from "../ui/Notice"

/** Prompts the picker while the location permission is denied or location is off. */
export function LocationNotice(): ReactElement | null {
	const { t } = useLocale()
	const errorCode = useDeviceLocationStore((state) => state.errorCode)
	if (errorCode === null) return null

	return (
		<Notice
			tone="orange"
			icon="location"
			message={t("dismissal.active.locationHint", { errorText: t(`errors.${errorCode}`) })}
		>
			<Button
				label={t("common.openSettings")}
				variant="surface"
				size="small"
				onPress={() => Linking.openSettings()}
			/>
		</Notice>
	)
}
