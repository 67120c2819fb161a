import { AddChildScreen } from "../../screens/family/AddChildScreen"
import { ChangeSchoolScreen } from "../../screens/family/ChangeSchoolScreen"
import { ChildDetailScreen } from "../../screens/family/ChildDetailScreen"
import { ChildProfileScreen } from "../../screens/family/ChildProfileScreen"
import { EditChildScreen } from "../../screens/family/EditChildScreen"
import { GuardiansScreen } from "../../screens/family/GuardiansScreen"
import { JoinFamilyScreen } from "../../screens/family/JoinFamilyScreen"
import { SettingsScreen } from "../../screens/family/SettingsScreen"
import type { ScreenDefinitions } from "../screenDefinition"

export const familyScreens = {
	Settings: {
		component: SettingsScreen,
		access: ["parent", "guardian", "staff"],
		path: "settings",
		tab: { labelKey: "family.settings.title", icon: "settings", position: 5 },
	},
	ChildProfile: {
		component: ChildProfileScreen,
		access: ["child"],
		path: "me",
		tab: { labelKey: "family.me.title", icon: "happy", position: 5 },
	},
	AddChild: { component: AddChildScreen, access: ["parent"], path: "add-child" },
	ChildDetail: { component: ChildDetailScreen, access: ["parent", "guardian"], path: "children/:childId" },
	EditChild: { component: EditChildScreen, access: ["parent"], path: "children/:childId/edit" },
	ChangeSchool: { component: ChangeSchoolScreen, access: ["parent"], path: "children/:childId/school" },
	Guardians: { component: GuardiansScreen, access: ["parent"], path: "guardians" },
	JoinFamily: { component: JoinFamilyScreen, access: ["parent"], path: "join-family" },
} satisfies ScreenDefinitions
