export const family = {
	noChildren: { title: "إضافة طفلك الأول", message: "ستظهر هنا المهام والمحفظة واليوم الدراسي." },
}

export const familyErrors = {}
