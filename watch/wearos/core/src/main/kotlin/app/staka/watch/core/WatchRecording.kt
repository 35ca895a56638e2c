package app.staka.watch.core

import kotlin.math.max
import kotlin.math.roundToLong

internal const val LOG_EXTENSION = ".jsonl"

/** Assumed for the first stroke after a break: 40 strokes per minute. */
private const val DEFAULT_STROKE_SECONDS = 1.5

/**
 * A session that the watch owns. Its log file has the header and then one event per line, and is
 * both the checkpoint for a crash and the copy that waits for the phone's acknowledgement.
 *
 * With `restoredEvents`, an unfinished recording reopens paused at its last event.
 */
internal class WatchRecording(
    private val platform: WatchPlatform,
    val header: RecordingHeader,
    restoredEvents: List<WatchEvent>?,
    isWorkoutNew: Boolean,
) {
    val fileName = header.sessionId + LOG_EXTENSION
    var calibratedBaseline: Double? = null
        private set
    var hasWriteFailed = false
        private set
    private val tracker = SessionTracker(header)
    private val events = mutableListOf<WatchEvent>()
    private val calibrationValues = mutableListOf<Double>()
    private val originMs: Long

    // The first total of a workout session that may predate this recording adds nothing.
    private var previousWorkoutKcal = if (isWorkoutNew) 0.0 else Double.POSITIVE_INFINITY

    val stats: LiveStats get() = tracker.stats
    val baseline: Double? get() = header.baseline ?: calibratedBaseline
    private val timeMs: Long get() = platform.getMonotonicMs() - originMs
    private val isStopped: Boolean get() = events.lastOrNull()?.type == EventType.STOP

    init {
        val restoredTimeMs = restoredEvents?.lastOrNull()?.timeMs ?: 0
        val openedAtMs = max(restoredTimeMs, platform.getEpochMs() - header.startedAtEpochMs)
        originMs = platform.getMonotonicMs() - openedAtMs

        restoredEvents?.forEach(::applyEvent)
        if (!isStopped) {
            // Rewriting also removes a line that a crash has truncated.
            writeLog()
            if (restoredEvents != null) recordEvent(WatchEvent(EventType.PAUSE, restoredTimeMs))
        }
    }

    fun addStroke(stroke: DetectedStroke) {
        if (tracker.state == SessionState.PAUSED) return
        recordEvent(
            WatchEvent(
                type = EventType.STROKE,
                timeMs = timeMs,
                lengthM = estimateStrokeLengthM(stroke.normalizedPeakAcceleration, baseline, header.usualStrokeLengthM),
                durationMs = ((stroke.periodSeconds ?: DEFAULT_STROKE_SECONDS) * 1000).roundToLong(),
                normalizedPeakAcceleration = stroke.normalizedPeakAcceleration,
            ),
        )
    }

    fun addHeartRate(hr: Int) = recordEvent(WatchEvent(EventType.HEART_RATE, timeMs, hr = hr))

    /** [workoutKcal] is the total of the system's workout session. */
    fun addEnergy(workoutKcal: Double) {
        val addedKcal = workoutKcal - previousWorkoutKcal
        previousWorkoutKcal = workoutKcal
        if (addedKcal <= 0) return
        recordEvent(WatchEvent(EventType.ENERGY, timeMs, activeKcal = (stats.activeKcal ?: 0.0) + addedKcal))
    }

    fun applyCommand(command: Command) {
        val type =
            when (command) {
                Command.PAUSE -> EventType.PAUSE
                Command.RESUME -> EventType.RESUME
                Command.STOP -> EventType.STOP
            }
        recordEvent(WatchEvent(type, timeMs))
    }

    fun advanceTime() {
        val targetMs = timeMs
        tracker.advanceTo(targetMs.toDouble())
        recordFinish(targetMs)
    }

    fun encodeDocument(): String = encodeJson(RecordingDocument(header, calibratedBaseline, events))

    private fun writeLog() {
        val text = (listOf(header) + events).joinToString("") { encodeJson(it) + "\n" }
        hasWriteFailed = !platform.writeFile(fileName, text)
    }

    private fun applyEvent(event: WatchEvent) {
        events.add(event)
        tracker.applyEvent(event)
        val value = event.normalizedPeakAcceleration
        if (value == null || value == 0.0 || baseline != null) return
        calibrationValues.add(value)
        calibratedBaseline = calibrateBaseline(calibrationValues, header.usualStrokeLengthM)
    }

    private fun recordEvent(event: WatchEvent) {
        if (isStopped) return
        applyEvent(event)
        if (hasWriteFailed) writeLog() else hasWriteFailed = !platform.appendFile(fileName, encodeJson(event) + "\n")
        recordFinish(event.timeMs)
    }

    /** The log ends with `stop` also when the plan or the time limit has finished the session. */
    private fun recordFinish(finishMs: Long) {
        if (!tracker.state.isInProgress) recordEvent(WatchEvent(EventType.STOP, finishMs))
    }
}

/** Returns null, and leaves the file as it is, when its header cannot be read. */
internal fun restoreRecording(platform: WatchPlatform, fileName: String): WatchRecording? {
    val lines = platform.readFile(fileName).orEmpty().lines()
    val header = decodeHeader(lines.first()) ?: return null
    return WatchRecording(platform, header, lines.drop(1).mapNotNull(::decodeEvent), isWorkoutNew = false)
}
