import { i18n } from "@/locales/i18n";
import type { MonitorService } from "@/services/monitor/monitorService";
import { unsubscribeAll } from "@/utils/emitter";

import type { RecordingSource } from "./recordingSource";
import type { MonitorStore } from "../devices/monitorStore";

export function createMonitorSource(dependencies: {
  monitorService: MonitorService;
  monitor: MonitorStore;
}): RecordingSource {
  const { monitorService, monitor } = dependencies;

  return {
    async connect() {
      const failure = await monitor.getState().connectDevice();
      return failure && i18n.t(`monitor:failure.${failure}`);
    },
    attach(_options, dispatch) {
      let lastDeviceId = monitorService.getLink().deviceId;
      const subscriptions = [
        monitorService.onSample((sample) => dispatch({ type: "monitorSample", sample })),
        monitorService.onLinkChange(({ status, deviceId }) => {
          if (status === "reconnecting") dispatch({ type: "linkLost" });
          if (status === "disconnected") dispatch({ type: "linkTimeout" });
          if (status === "connected") {
            if (lastDeviceId && deviceId !== lastDeviceId) dispatch({ type: "monitorChanged" });
            lastDeviceId = deviceId;
          }
        }),
      ];
      monitor.getState().setSessionActive(true);
      return {
        detach() {
          unsubscribeAll(subscriptions);
          monitor.getState().setSessionActive(false);
        },
      };
    },
  };
}
