import { RequestError } from "../api";
import type { Connectivity } from "../sync";

export function assertOnline(connectivity: Connectivity): void {
  if (!connectivity.isOnline()) throw new RequestError("offline");
}
