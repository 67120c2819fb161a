export const rewards = {
	ledger: { redemption: "هدية", refund: "نجوم مستردّة", goalReward: "مكافأة هدف" },
	notifications: {
		giftOffered: "هدية جديدة بانتظارك",
		giftRequested: "طلب هدية من {{name}}",
		giftRequestCancelled: "أُلغي طلب هدية من {{name}}",
		giftGranted: "الهدية لك!",
		giftDeclined: "ليس هذه المرة",
		giftDeclinedBody: "عادت إليك نجوم «{{gift}}».",
		goalSet: "لديك هدف جديد",
		goalReachedChild: "تحقّق هدفك!",
		goalReachedAdult: "تحقّق هدف {{name}}",
		goalRewardAwaitingBody: "{{goal}} · المكافأة بانتظار الموافقة",
		goalRewardGranted: "وصلت مكافأة هدفك!",
		goalRewardDeclined: "لا مكافأة هذه المرة",
		goalRewardDeclinedBody: "يبقى هدف «{{goal}}» محقَّقًا، وتبقى نجومك لك.",
	},
}

export const rewardsErrors = {
	"gift-unavailable": "هذه الهدية مأخوذة أو محجوزة.",
	"gift-changed": "تغيّرت هذه الهدية قبل قليل. يرجى مراجعتها.",
	"too-many-gifts": "الحد الأقصى {{limit}} هدية في وقت واحد. يرجى حذف إحداها أولًا.",
	"too-many-goals": "الحد الأقصى {{limit}} أهداف لكل طفل. يرجى حذف أحدها أولًا.",
	"goal-target-too-low": "يجب أن يكون الهدف أكبر من رصيد النجوم الحالي",
	"goal-already-reached": "تحقّق هذا الهدف بالفعل.",
	"goal-reward-not-waiting": "هذه المكافأة لا تنتظر قرارًا.",
}
