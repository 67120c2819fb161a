export const home = { tab: "Home", schoolTab: "School" }
