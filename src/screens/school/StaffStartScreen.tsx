import { useNavigation } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { LanguageButton } from "../../components/auth/LanguageButton"
import { SignOutButton } from "../../components/auth/SignOutButton"
import { VerifyEmailNotice } from "../../components/auth/VerifyEmailNotice"
import { Button } from "../../components/ui/Button"
import { ConfirmSheet } from "../../components/ui/ConfirmSheet"
import { EmptyState } from "../../components/ui/EmptyState"
import { Column } from "../../components/ui/Layout"
import { QueryView } from "../../components/ui/QueryView"
import { Screen } from "../../components/ui/Screen"
import { SkeletonBlock } from "../../components/ui/Skeleton"
import { useSchool } from "../../hooks/school/useSchool"
import { useCallFunction } from "../../hooks/useCallFunction"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"

function NoSchoolState(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	return (
		<EmptyState
			illustration="school"
			satellites={["graduationCap", "books", "key"]}
			title={t("school.start.title")}
			message={t("school.start.message")}
			action={{ label: t("school.start.join"), onPress: () => navigation.navigate("JoinSchool") }}
		>
			<Button
				label={t("school.start.register")}
				variant="link"
				onPress={() => navigation.navigate("RegisterSchool")}
			/>
		</EmptyState>
	)
}

function PendingRequestState({ schoolId }: { schoolId: string }): ReactElement {
	const { t, language } = useLocale()
	const callFunction = useCallFunction()
	const [isCancelling, setIsCancelling] = useState(false)

	return (
		<QueryView result={useSchool(schoolId)} skeleton={<SkeletonBlock height={360} />}>
			{(school) => (
				<EmptyState
					illustration="hourglassNotDone"
					satellites={["school", "identificationCard"]}
					title={t("school.waiting.title")}
					message={t("school.waiting.message", { school: school.name[language] })}
				>
					<Button label={t("school.waiting.cancel")} variant="link" onPress={() => setIsCancelling(true)} />
					<ConfirmSheet
						isVisible={isCancelling}
						title={t("school.waiting.cancelTitle")}
						message={t("school.waiting.cancelMessage")}
						confirmLabel={t("school.waiting.cancel")}
						cancelLabel={t("school.waiting.keep")}
						isDestructive
						onConfirm={() => callFunction("cancelStaffRequest", {})}
						onClose={() => setIsCancelling(false)}
					/>
				</EmptyState>
			)}
		</QueryView>
	)
}

/** Where a staff account stays until a school approves it. */
export function StaffStartScreen(): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const { schoolId } = useCurrentUser()

	return (
		<Screen title={t("common.appName")} headerActions={<LanguageButton />}>
			<VerifyEmailNotice />
			{schoolId === null ? <NoSchoolState /> : <PendingRequestState schoolId={schoolId} />}
			<Column>
				<SignOutButton />
				<Button
					label={t("school.start.deleteAccount")}
					variant="dangerLink"
					size="small"
					onPress={() => navigation.navigate("DeleteAccount")}
				/>
			</Column>
		</Screen>
	)
}
