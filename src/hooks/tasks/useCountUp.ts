import { useEffect, useState } from "react"
import { useReducedMotion } from "react-native-reanimated"

const STEP_COUNT = 15
const STEP_MS = 45

/** Returns a number that rises from 0 to `target`, or `target` at once under reduce motion. */
export function useCountUp(target: number): number {
	const isMotionReduced = useReducedMotion()
	const [stepIndex, setStepIndex] = useState(isMotionReduced ? STEP_COUNT : 0)

	useEffect(() => {
		if (stepIndex === STEP_COUNT) return
		const timer = setTimeout(() => setStepIndex(stepIndex + 1), STEP_MS)
		return () => clearTimeout(timer)
	}, [stepIndex])

	return Math.round((target * stepIndex) / STEP_COUNT)
}
