import type { SystemLinks } from "@/services/links/systemLinks";

import { useAppContext } from "./useAppContext";

export function useSystemLinks(): SystemLinks {
  return useAppContext().services.links;
}
