import { runInThisContext } from "node:vm";

// jest-expo replaces the global fetch with a stub, so this reads Node's from outside the sandbox.
export const nodeFetch = runInThisContext("fetch");
