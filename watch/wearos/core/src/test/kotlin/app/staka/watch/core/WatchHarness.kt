package app.staka.watch.core

import com.google.gson.JsonArray
import com.google.gson.JsonObject

private const val SAMPLE_INTERVAL_MS = 50

/** The controller on a fake platform, with a tick at each whole second. */
class WatchHarness {
    val platform = FakeWatchPlatform()
    var controller = WatchController(platform)
        private set

    /** [action] is a `WatchAction` of test/watchHarness.ts. */
    fun runAction(action: JsonObject) {
        val amount = action["amount"]?.asDouble ?: 0.0
        when (val type = action["type"].asString) {
            "pressStart" -> controller.pressStart()
            "pressDismiss" -> controller.pressDismiss()
            "pressCommand" -> controller.pressCommand(action.getEnum("command"))
            "message" -> controller.handleMessage(action["text"].asString)
            "reachability" -> controller.handleReachability(action["isOn"].asBoolean)
            "storageFull" -> platform.isStorageFull = action["isOn"].asBoolean
            "heartRate" -> controller.handleHeartRate(amount)
            "energy" -> controller.handleEnergy(amount)
            "wait" -> repeat((amount * 1000).toInt() / SAMPLE_INTERVAL_MS) { advanceOneSample() }
            "motion" -> repeat(amount.toInt()) { playMotion(action["rows"].asJsonArray) }
            "relaunch" -> relaunchAfter(amount)
            "appendFile" -> platform.appendFile(action["fileName"].asString, action["text"].asString)
            else -> error("Unknown action type $type.")
        }
    }

    private fun relaunchAfter(seconds: Double) {
        platform.elapsedMs += (seconds * 1000).toLong()
        controller = WatchController(platform)
    }

    private fun advanceOneSample() {
        platform.elapsedMs += SAMPLE_INTERVAL_MS
        if (platform.elapsedMs % 1000 == 0L) controller.handleTick()
    }

    private fun playMotion(rows: JsonArray) {
        for (row in rows) {
            advanceOneSample()
            val values = row.asJsonArray.map { it.asDouble }
            controller.handleMotion(
                MotionSample(
                    platform.elapsedMs / 1000.0,
                    values[0],
                    values[1],
                    values[2],
                    values[3],
                    values[4],
                    values[5],
                ),
            )
        }
    }
}
