import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { showSuccessToast } from "../../helpers/toasts"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useLocale } from "../../hooks/useLocale"
import { ConfirmButton } from "../ui/ConfirmButton"

/** Revokes documents after a confirmation, then returns to the list of what was issued. */
export function RevokeButton({ certificateIds }: { certificateIds: string[] }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const callFunction = useCallFunction()
	const label = t(
		certificateIds.length > 1 ? "certificates.revocation.all" : "certificates.revocation.action",
	)

	async function revokeCertificates(): Promise<void> {
		await callFunction("revokeCertificates", { certificateIds })
		showSuccessToast(t("certificates.revocation.done"))
		navigation.navigate("IssuedCertificates", undefined, { pop: true, merge: true })
	}

	return (
		<ConfirmButton
			label={label}
			icon="trash-outline"
			variant="dangerLink"
			confirmation={{
				illustration: "wastebasket",
				title: t("certificates.revocation.title", { count: certificateIds.length }),
				message: t("certificates.revocation.message"),
				isDestructive: true,
			}}
			onConfirm={revokeCertificates}
		/>
	)
}
