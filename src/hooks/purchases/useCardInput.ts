import { useIsFocused } from "@react-navigation/native"
import { useEffect, useEffectEvent, useState } from "react"
import { useLocale } from "../useLocale"
import { useServices } from "../useServices"

/** "nfc" is the phone's reader, "keyboard" an external reader or typing, and "name" a search without a card. */
export type CardInputMode = "nfc" | "keyboard" | "name"

export type CardInput = {
	mode: CardInputMode
	selectMode: (mode: CardInputMode) => void
	isNfcStarted: boolean
	startNfc: () => void
	submitCardNumber: (cardNumber: string) => Promise<void>
	isSubmitting: boolean
	/** The last failure of the reader or of `onCardNumber`. */
	error: unknown
}

type Options = {
	/** The phone's reader pauses while this is false, and resumes by itself. */
	isEnabled: boolean
	onCardNumber: (cardNumber: string) => Promise<void>
}

/** Takes card numbers from the phone's NFC reader or from a keyboard, one card after another. */
export function useCardInput({ isEnabled, onCardNumber }: Options): CardInput {
	const { t } = useLocale()
	const { cardReader } = useServices()
	const isFocused = useIsFocused()
	const [mode, setMode] = useState<CardInputMode>("nfc")
	const [isNfcStarted, setIsNfcStarted] = useState(!cardReader.opensSystemSheet)
	const [completedReadCount, setCompletedReadCount] = useState(0)
	const [isSubmitting, setIsSubmitting] = useState(false)
	const [error, setError] = useState<unknown>(null)

	async function submitCardNumber(cardNumber: string): Promise<void> {
		setError(null)
		setIsSubmitting(true)
		await onCardNumber(cardNumber).catch(setError)
		setIsSubmitting(false)
	}

	const finishRead = useEffectEvent(async (cardNumber: string | null, readError: unknown) => {
		if (cardNumber === null) {
			setError(readError)
			setIsNfcStarted(false)
			return
		}
		await submitCardNumber(cardNumber)
		// Starts the next read, unless `onCardNumber` has disabled the input.
		setCompletedReadCount((count) => count + 1)
	})

	const prompt = t("purchases.reader.prompt")
	const shouldRead = isEnabled && isFocused && isNfcStarted && mode === "nfc"
	useEffect(() => {
		if (!shouldRead) return
		const controller = new AbortController()
		async function readNextCard(signal: AbortSignal): Promise<void> {
			try {
				const cardNumber = await cardReader.readCard(prompt, signal)
				if (!signal.aborted) await finishRead(cardNumber, null)
			} catch (readError) {
				if (!signal.aborted) await finishRead(null, readError)
			}
		}
		void readNextCard(controller.signal)
		return () => controller.abort()
	}, [cardReader, prompt, shouldRead, completedReadCount])

	return {
		mode,
		selectMode(nextMode) {
			setError(null)
			setMode(nextMode)
		},
		isNfcStarted,
		startNfc() {
			setError(null)
			setIsNfcStarted(true)
		},
		submitCardNumber,
		isSubmitting,
		error,
	}
}
