import { ChildSchoolScreen } from "../../screens/home/ChildSchoolScreen"
import { HomeScreen } from "../../screens/home/HomeScreen"
import { StaffHomeScreen } from "../../screens/home/StaffHomeScreen"
import type { ScreenDefinitions } from "../screenDefinition"

export const homeScreens = {
	Home: {
		component: HomeScreen,
		access: ["parent", "guardian"],
		path: "home",
		tab: { labelKey: "home.tab", icon: "home", position: "home" },
	},
	StaffHome: {
		component: StaffHomeScreen,
		access: ["staff"],
		path: "home",
		tab: { labelKey: "home.tab", icon: "home", position: "home" },
	},
	ChildSchool: {
		component: ChildSchoolScreen,
		access: ["child"],
		path: "school",
		tab: { labelKey: "home.schoolTab", icon: "school", position: 4 },
	},
} satisfies ScreenDefinitions
