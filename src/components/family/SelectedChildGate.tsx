import { type Child, getFirstName } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { Fragment, type ReactElement, type ReactNode } from "react"
import { useSelectedChild } from "../../hooks/family/useChildren"
import { useCurrentUser } from "../../hooks/useCurrentUser"
import { useLocale } from "../../hooks/useLocale"
import { EmptyState } from "../ui/EmptyState"
import { QueryView } from "../ui/QueryView"
import { Screen } from "../ui/Screen"
import { ChildPicker } from "./ChildPicker"
import { NoChildrenState } from "./NoChildrenState"

type Props = {
	/** The title of the screen that shows until there is a child to render. */
	title: string
	/** For school features, which wait for a confirmed enrollment and say why. */
	requiresEnrollment?: boolean
	skeleton?: ReactNode
	/** Renders the whole screen. It remounts for each child, so that no state passes to a sibling. */
	children: (child: Child) => ReactNode
}

function EnrollmentState({ child }: { child: Child }): ReactElement {
	const { t } = useLocale()
	const navigation = useNavigation()
	const isOwner = useCurrentUser().role === "parent"
	const name = getFirstName(child.name)

	if (isOwner && child.enrollmentStatus !== "pending") {
		const isDeclined = child.enrollmentStatus === "declined"
		return (
			<EmptyState
				illustration="school"
				satellites={["envelope"]}
				title={t("common.enrollment.inactiveTitle")}
				message={t(isDeclined ? "family.enrollment.declinedMessage" : "family.enrollment.withdrawnMessage", {
					name,
				})}
				action={{
					label: t(isDeclined ? "family.editChild.correctTitle" : "family.enrollment.joinSchool"),
					onPress: () =>
						navigation.navigate(isDeclined ? "EditChild" : "ChangeSchool", { childId: child.id }),
				}}
			/>
		)
	}

	const status = child.enrollmentStatus === "pending" ? "pending" : "inactive"
	return (
		<EmptyState
			illustration="school"
			satellites={["hourglassNotDone"]}
			title={t(`common.enrollment.${status}Title`)}
			message={t(`common.enrollment.${status}Message`, { name })}
		/>
	)
}

/** The root of a screen about the selected child. It covers loading, failure and a family with no children. */
export function SelectedChildGate({
	title,
	requiresEnrollment = false,
	skeleton,
	children,
}: Props): ReactElement {
	const result = useSelectedChild()
	const child = result.error ? null : result.data
	if (child && (!requiresEnrollment || child.enrollmentStatus === "confirmed")) {
		return <Fragment key={child.id}>{children(child)}</Fragment>
	}

	return (
		<Screen title={title}>
			<ChildPicker />
			<QueryView result={result} skeleton={skeleton}>
				{() => (child ? <EnrollmentState child={child} /> : <NoChildrenState />)}
			</QueryView>
		</Screen>
	)
}
