import { Router } from "express";

import type { ServiceContext } from "../services/context";

export function createHealthRouter({ repository }: ServiceContext): Router {
  return Router().get("/health", async (_request, response) => {
    await repository.checkConnection();
    response.json({ status: "ok" });
  });
}
