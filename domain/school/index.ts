export * from "./operations"
export * from "./queries"
export * from "./school"
export * from "./student"
