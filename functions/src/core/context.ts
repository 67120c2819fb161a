import type { FamilyUser, StaffUser, User } from "@najma/domain"
import type { Auth } from "firebase-admin/auth"
import type { Dependencies } from "../dependencies"
import type { Database } from "./database"

/** What jobs, triggers and lifecycle hooks receive. */
export type ServerContext = Dependencies & { database: Database; auth: Auth }

/** The verified ID token of a request. */
export type Identity = { uid: string; claims: Record<string, unknown> }

export type IdentityContext = ServerContext & { identity: Identity }
export type UserContext = IdentityContext & { caller: User }
export type FamilyContext = IdentityContext & { caller: FamilyUser }
export type StaffContext = IdentityContext & { caller: StaffUser }
