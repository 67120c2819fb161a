import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useLocale } from "../../hooks/useLocale"
import { type Shortcut, ShortcutGrid } from "../ui/ShortcutGrid"

export function ClassShortcuts({ grade }: { grade: string }): ReactElement {
	const { t } = useLocale()
	const { navigate } = useNavigation()
	const shortcuts: Shortcut[] = [
		{
			label: t("academics.sections.attendance"),
			illustration: "clipboard",
			onPress: () => navigate("Attendance", { grade }),
		},
		{
			label: t("academics.marks.title"),
			illustration: "barChart",
			onPress: () => navigate("Marks", { grade }),
		},
		{
			label: t("academics.sections.behaviour"),
			illustration: "clappingHands",
			onPress: () => navigate("BehaviourNote", { grade }),
		},
		{
			label: t("school.class.assignments"),
			illustration: "notebook",
			onPress: () => navigate("Assignments", { grade }),
		},
		{
			label: t("school.class.certificates"),
			illustration: "trophy",
			onPress: () => navigate("IssuedCertificates", { grade }),
		},
		{
			label: t("school.class.onlineClasses"),
			illustration: "laptop",
			onPress: () => navigate("StaffClasses", { grade }),
		},
		{
			label: t("school.class.announcements"),
			illustration: "megaphone",
			onPress: () => navigate("Announcements", { defaultAudience: grade }),
		},
		{ label: t("school.class.requests"), illustration: "backpack", onPress: () => navigate("Enrollments") },
	]
	return <ShortcutGrid shortcuts={shortcuts} />
}
