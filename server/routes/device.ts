import { Router } from "express";

import { updateDeviceRequestSchema, type DeviceResponse } from "@shared/device";

import type { ServiceContext } from "../services/context";
import { setNickname } from "../services/deviceService";

export function createDeviceRouter({ repository }: ServiceContext): Router {
  const router = Router();

  router.get("/device", async (_request, response) => {
    const nickname = await repository.findNickname(response.locals.deviceId);
    response.json({ nickname } satisfies DeviceResponse);
  });

  router.put("/device", async (request, response) => {
    const body = updateDeviceRequestSchema.parse(request.body);
    const nickname = await setNickname(repository, response.locals.deviceId, body.nickname);
    response.json({ nickname } satisfies DeviceResponse);
  });

  router.delete("/device", async (_request, response) => {
    await repository.deleteDevice(response.locals.deviceId);
    response.status(204).end();
  });

  return router;
}
