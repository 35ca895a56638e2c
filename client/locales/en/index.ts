import analysis from "./analysis.json";
import challenges from "./challenges.json";
import coaching from "./coaching.json";
import common from "./common.json";
import data from "./data.json";
import health from "./health.json";
import heartRate from "./heartRate.json";
import history from "./history.json";
import home from "./home.json";
import leaderboards from "./leaderboards.json";
import live from "./live.json";
import monitor from "./monitor.json";
import onboarding from "./onboarding.json";
import pro from "./pro.json";
import race from "./race.json";
import recording from "./recording.json";
import records from "./records.json";
import settings from "./settings.json";
import share from "./share.json";
import storage from "./storage.json";
import strap from "./strap.json";
import summary from "./summary.json";
import technique from "./technique.json";
import watch from "./watch.json";
import workouts from "./workouts.json";

/** One namespace per feature. */
export const englishResources = {
  analysis,
  challenges,
  coaching,
  common,
  data,
  health,
  heartRate,
  history,
  home,
  leaderboards,
  live,
  monitor,
  onboarding,
  pro,
  race,
  recording,
  records,
  settings,
  share,
  storage,
  strap,
  summary,
  technique,
  watch,
  workouts,
};
