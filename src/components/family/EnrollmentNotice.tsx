import { type Child, getFirstName } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { VerifyEmailNotice } from "../auth/VerifyEmailNotice"
import { Button } from "../ui/Button"
import { Notice } from "../ui/Notice"
import { DeclineNotice } from "./DeclineNotice"

/** Explains an enrollment that is not confirmed, and offers the owner the next step. */
export function EnrollmentNotice({ child }: { child: Child }): ReactElement | null {
	const { t } = useLocale()
	const navigation = useNavigation()
	const isOwner = useCurrentUser().role === "parent"
	const name = getFirstName(child.name)

	switch (child.enrollmentStatus) {
		case "confirmed":
			return null
		case "pending":
			return (
				<>
					{isOwner && <VerifyEmailNotice />}
					<Notice icon="time" message={t("family.enrollment.pendingMessage", { name })} />
				</>
			)
		case "declined":
			return (
				<DeclineNotice child={child}>
					{isOwner && (
						<Button
							label={t("family.editChild.correctTitle")}
							variant="surface"
							size="small"
							onPress={() => navigation.navigate("EditChild", { childId: child.id })}
						/>
					)}
				</DeclineNotice>
			)
		case "withdrawn":
			return (
				<Notice tone="orange" message={t("family.enrollment.withdrawnMessage", { name })}>
					{isOwner && (
						<Button
							label={t("family.enrollment.joinSchool")}
							variant="surface"
							size="small"
							onPress={() => navigation.navigate("ChangeSchool", { childId: child.id })}
						/>
					)}
				</Notice>
			)
	}
}
