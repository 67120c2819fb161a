import { SEED_ACCOUNTS } from "./accounts"

export const SEED_CARDS = [
	{ child: SEED_ACCOUNTS.layla, cardNumber: "04A25B1C9E6180" },
	{ child: SEED_ACCOUNTS.omar, cardNumber: "04C7310A5D2291" },
	{ child: SEED_ACCOUNTS.noor, cardNumber: "0419E8F47B3074" },
]
