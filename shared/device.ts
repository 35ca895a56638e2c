import { z } from "zod";

/** Generated on the phone, such as 32 random bytes in Base64. */
export const deviceTokenSchema = z.string().regex(/^[\w+/=-]{32,128}$/);

/** PUT /device. `findNicknameError` holds the rules, so that each has its own error code. */
export const updateDeviceRequestSchema = z.object({ nickname: z.string() });

/** GET and PUT /device. `nickname` is null while the server stores nothing for the device. */
export const deviceResponseSchema = z.object({ nickname: z.string().nullable() });

export type DeviceResponse = z.infer<typeof deviceResponseSchema>;
