import { getThreadId } from "@najma/domain"
import { useNavigation } from "@react-navigation/native"
import { useCurrentUser } from "../useCurrentUser"

/** Returns a function that opens a thread about a child. An adult names the teacher; a teacher then picks the adult. */
export function useOpenThread(): (target: { childId: string; teacherId?: string }) => void {
	const navigation = useNavigation()
	const user = useCurrentUser()
	return ({ childId, teacherId }) => {
		if (teacherId)
			navigation.navigate("ChatThread", { threadId: getThreadId({ childId, adultId: user.id, teacherId }) })
		else navigation.navigate("ChatRecipients", { childId })
	}
}
