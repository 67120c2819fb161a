import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { LanguageButton } from "../../components/auth/LanguageButton"
import { SignOutButton } from "../../components/auth/SignOutButton"
import { VerifyEmailNotice } from "../../components/auth/VerifyEmailNotice"
import { Button } from "../../components/ui/Button"
import { ConfirmButton } from "../../components/ui/ConfirmButton"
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

	return (
		<QueryView result={useSchool(schoolId)} skeleton={<SkeletonBlock height={360} />}>
			{(school) => (
				<EmptyState
					illustration="hourglassNotDone"
					satellites={["school", "identificationCard"]}
					title={t("school.waiting.title")}
					message={t("school.waiting.message", { school: school.name[language] })}
				>
					<ConfirmButton
						label={t("school.waiting.cancel")}
						variant="link"
						confirmation={{
							title: t("school.waiting.cancelTitle"),
							message: t("school.waiting.cancelMessage"),
							cancelLabel: t("school.waiting.keep"),
							isDestructive: true,
						}}
						onConfirm={() => callFunction("cancelStaffRequest", {})}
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
					label={t("auth.deleteAccount.title")}
					variant="dangerLink"
					size="small"
					onPress={() => navigation.navigate("DeleteAccount")}
				/>
			</Column>
		</Screen>
	)
}
