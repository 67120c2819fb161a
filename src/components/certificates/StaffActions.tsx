import type { Certificate } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { Button } from "../ui/Button"
import { Grid } from "../ui/Grid"
import { RevokeButton } from "./RevokeButton"

export function StaffActions({ certificate }: { certificate: Certificate }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	return (
		<Grid columnCount={2}>
			<Button
				label={t("certificates.correction.action")}
				icon="create-outline"
				variant="surface"
				onPress={() => navigation.navigate("CorrectCertificate", { certificate })}
			/>
			<RevokeButton certificateIds={[certificate.id]} />
		</Grid>
	)
}
