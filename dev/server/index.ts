import { STAND_IN_PORT } from "./controls";
import { startStandIn } from "./standIn";
import { runCommand } from "../../server/runCommand";

runCommand(async () => {
  await startStandIn(Number(process.env.PORT ?? STAND_IN_PORT));
});
