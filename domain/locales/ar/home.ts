export const home = { tab: "الرئيسية", schoolTab: "مدرستي" }
