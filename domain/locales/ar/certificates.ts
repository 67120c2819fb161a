export const certificates = {
	page: {
		familyHeading: "من عائلتك، بكل فخر",
		familyRole: "باسم العائلة",
	},
	achievements: {
		tasks1: { title: "إنجاز أول مهمة", citation: "كل عادة جميلة تبدأ بمهمة واحدة منجزة." },
		tasks10: { title: "إنجاز 10 مهام", citation: "عشر مهام منجزة ومعتمدة. يا لها من بداية!" },
		tasks50: { title: "إنجاز 50 مهمة", citation: "خمسون مهمة منجزة ومعتمدة، يومًا جميلًا بعد يوم." },
		tasks100: { title: "إنجاز 100 مهمة", citation: "مئة مهمة منجزة ومعتمدة. العائلة كلها تفخر بك." },
		streak7: { title: "7 أيام متتالية", citation: "كل المهام منجزة، سبعة أيام دون انقطاع." },
		streak30: {
			title: "30 يومًا متتاليًا",
			citation: "كل المهام منجزة، ثلاثون يومًا دون انقطاع. هكذا تُبنى العادات.",
		},
		goal: { title: "تحقيق الهدف", citation: "تقديرًا لتحقيق هدف «{{goal}}». الحصيلة: {{stars}}." },
		savings: { title: "وسام الادخار", citation: "تقديرًا للصبر على ادخار {{amount}} من أجل «{{goal}}»." },
	},
	progressReport: {
		title: "حصاد {{month}}",
		caption: "شهر من المهام والنجوم والادخار والإنفاق",
		taskShare: "إنجاز المهام",
		approvedTaskCount: "المهام المعتمدة",
		dueTaskCount: "المهام المطلوبة",
		earnedStarCount: "النجوم المكتسبة",
		receivedMinor: "المبالغ المستلمة",
		savedMinor: "الادخار",
		spentMinor: "الإنفاق",
	},
}

export const certificatesErrors = {}
