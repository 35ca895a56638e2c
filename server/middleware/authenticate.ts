import type { RequestHandler } from "express";

import { deviceTokenSchema } from "@shared/device";

import { ApiError } from "../apiError";
import { deriveDeviceId } from "../services/deviceService";

declare module "express-serve-static-core" {
  interface Locals {
    /** Set by `authenticate`. */
    deviceId: string;
  }
}

/** There are no accounts: any well-formed token identifies a device. */
export const authenticate: RequestHandler = (request, response, next) => {
  const bearerToken = request.get("Authorization")?.match(/^Bearer (.+)$/i)?.[1];
  const token = deviceTokenSchema.safeParse(bearerToken);
  if (!token.success) {
    response.set("WWW-Authenticate", "Bearer");
    const message = "Authorization must hold a bearer token of 32 to 128 Base64 characters.";
    throw new ApiError("invalid_token", message);
  }
  response.locals.deviceId = deriveDeviceId(token.data);
  next();
};
