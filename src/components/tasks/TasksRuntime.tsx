import type { Child } from "@najma/domain"
import type { ReactElement } from "react"
import { useSelectedChild } from "../../hooks/family/useChildren"
import { useCelebration } from "../../hooks/tasks/useCelebration"
import { Celebration } from "./Celebration"

function PendingCelebration({ child }: { child: Child }): ReactElement | null {
	const { tasks, dismissCelebration } = useCelebration(child)
	return tasks.length > 0 ? <Celebration child={child} tasks={tasks} onDismiss={dismissCelebration} /> : null
}

/** Stays mounted for a child, so that an approval is celebrated on whichever screen is open. */
export function TasksRuntime(): ReactElement | null {
	const { data: child } = useSelectedChild()
	return child ? <PendingCelebration child={child} /> : null
}
