export const DEVICE_ICONS = { monitor: "monitor", strap: "heart" } as const;
