import { pairMonitor, pairStrap } from "@test/stores/seedStorage";

import type { ScenarioMap } from "./scenario";

export const monitorScenarios: ScenarioMap = {
  paired: { description: "A paired PM5 in range", setUpPhone: pairMonitor },
  strapPaired: { description: "A paired heart rate strap in range", setUpPhone: pairStrap },
  bluetoothOff: {
    description: "Bluetooth is off",
    setUpPhone: (phone) => phone.bluetooth.setState("poweredOff"),
  },
  noMonitors: {
    description: "No monitor is in range",
    setUpPhone(phone) {
      phone.monitor.setFault("outOfRange");
      phone.distantMonitor.setFault("outOfRange");
    },
  },
};
