import type { Task } from "@najma/domain"
import type { ServerContext } from "../core/context"
import { deleteMedia } from "../media/mediaFiles"

/** Deletes the photos of removed tasks. Files are outside Firestore's transactions, so call it after the commit. */
export async function deleteTaskProofs(context: ServerContext, removedTasks: Task[]): Promise<void> {
	await Promise.all(removedTasks.flatMap(({ proofs }) => proofs).map(({ url }) => deleteMedia(context, url)))
}
