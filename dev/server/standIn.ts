import { once } from "node:events";
import type { Server } from "node:http";

import cors from "cors";
import express, { Router, type Express, type Request } from "express";
import { pino } from "pino";
import { z } from "zod";

import { STAND_IN_PORT } from "./controls";
import { createNamespace } from "./namespace";
import { createProxy } from "./proxy";
import { createErrorHandler } from "../../server/middleware/errorHandler";

const MAX_NAMESPACE_COUNT = 100;

const resetRequestSchema = z.object({ isSeeded: z.boolean().default(true) }).prefault({});

/**
 * Serves the API at the root and under /namespaces/{name}. Each name has its own data and
 * controls, so parallel tests cannot affect each other.
 */
export function createStandIn(): Express {
  const logger = pino({ level: "error" });
  // Ordered from least to most recently used.
  const namespaces = new Map<string, Promise<Router>>();

  function selectNamespace(request: Request, replacement?: Promise<Router>): Promise<Router> {
    const name = String(request.params.namespace ?? "default");
    const namespace = replacement ?? namespaces.get(name) ?? createNamespace(true, logger);
    namespaces.delete(name);
    namespaces.set(name, namespace);
    for (const staleName of [...namespaces.keys()].slice(0, -MAX_NAMESPACE_COUNT)) {
      namespaces.delete(staleName);
    }
    return namespace;
  }

  const router = Router({ mergeParams: true });
  router.post("/reset", express.json(), async (request, response) => {
    const { isSeeded } = resetRequestSchema.parse(request.body);
    await selectNamespace(request, createNamespace(isSeeded, logger));
    response.status(204).end();
  });
  router.use(async (request, response, next) => {
    const handleRequest = await selectNamespace(request);
    handleRequest(request, response, next);
  });

  return express()
    .use(cors({ exposedHeaders: ["Retry-After"], maxAge: 600 }))
    .use("/namespaces/:namespace", router)
    .use(router)
    .use(createErrorHandler(pino({ level: "silent" })));
}

/**
 * Listens on all interfaces, as Metro does, so that a phone on the same network can connect. With
 * SERVER_URL set, it forwards to that server instead.
 */
export async function startStandIn(port = STAND_IN_PORT): Promise<Server> {
  const serverUrl = process.env.SERVER_URL;
  const server = (serverUrl ? createProxy(serverUrl) : createStandIn()).listen(port);
  await once(server, "listening");
  const role = serverUrl ? `A proxy for ${serverUrl}` : "The stand-in server";
  console.log(`${role} is listening on http://localhost:${port}`);
  return server;
}
