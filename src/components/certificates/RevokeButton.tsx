import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { Button } from "../ui/Button"
import { ConfirmSheet } from "../ui/ConfirmSheet"

/** Revokes documents after a confirmation, then returns to the list of what was issued. */
export function RevokeButton({ certificateIds }: { certificateIds: string[] }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const [isConfirming, setIsConfirming] = useState(false)
	const label = t(
		certificateIds.length > 1 ? "certificates.revocation.all" : "certificates.revocation.action",
	)

	async function revokeCertificates(): Promise<void> {
		await callFunction("revokeCertificates", { certificateIds })
		showSuccessToast(t("certificates.revocation.done"))
		navigation.navigate("IssuedCertificates", undefined, { pop: true })
	}

	return (
		<>
			<Button label={label} icon="trash-outline" variant="dangerLink" onPress={() => setIsConfirming(true)} />
			<ConfirmSheet
				isVisible={isConfirming}
				illustration="wastebasket"
				title={t("certificates.revocation.title", { count: certificateIds.length })}
				message={t("certificates.revocation.message")}
				confirmLabel={label}
				isDestructive
				onConfirm={revokeCertificates}
				onClose={() => setIsConfirming(false)}
			/>
		</>
	)
}
