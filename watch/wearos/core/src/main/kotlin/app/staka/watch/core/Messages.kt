package app.staka.watch.core

internal const val PROTOCOL_VERSION = 1

enum class Command { PAUSE, RESUME, STOP }

enum class SegmentKind { WORK, REST }

enum class GoalUnit { METERS, SECONDS, KCAL }

data class SegmentGoal(val unit: GoalUnit, val amount: Double)

data class PlannedSegment(
    val kind: SegmentKind,
    val goal: SegmentGoal,
    val targetPaceSeconds: Double?,
    val targetSpm: Double?,
)

data class SegmentStats(
    val index: Int,
    val count: Int,
    val plan: PlannedSegment,
    /** In the unit of the goal of [plan]. */
    val remainingAmount: Double,
)

data class LiveStats(
    val state: SessionState,
    val movingSeconds: Double,
    val distanceM: Double,
    val strokes: Int,
    /** Seconds per 500 m of the latest strokes. */
    val paceSeconds: Double?,
    /** Seconds per 500 m of all work segments. */
    val averagePaceSeconds: Double?,
    val spm: Double?,
    val hr: Int?,
    val activeKcal: Double?,
    /** Null in a free session. */
    val segment: SegmentStats?,
) {
    /** The minimum length of client/domain/session/minimumLength.ts. */
    internal val canSaveSession: Boolean get() = movingSeconds >= 60 && distanceM >= 50
}

/** The default values apply until the phone has sent its own. */
internal data class PhoneContext(
    val wrist: Wrist = Wrist.LEFT,
    val autoPause: Boolean = true,
    val weightKg: Double = 75.0,
    val baseline: Double? = null,
    val usualStrokeLengthM: Double = 5.5,
    val epochDay: Long = 0,
    val todayDistanceM: Double = 0.0,
    val acknowledgedSessionIds: List<String> = emptyList(),
)

internal data class SessionSetup(val plan: List<PlannedSegment> = emptyList(), val metadata: String? = null)

internal sealed interface PhoneMessageBody {
    data class Context(val context: PhoneContext) : PhoneMessageBody

    data class Start(val sessionId: String, val setup: SessionSetup) : PhoneMessageBody

    data class MonitorStatus(val sessionId: String, val stats: LiveStats) : PhoneMessageBody

    data class SessionCommand(val sessionId: String, val command: Command) : PhoneMessageBody
}

internal data class PhoneMessage(val type: String, val sequence: Long, val body: PhoneMessageBody)

internal enum class WatchMessageType { CONTEXT_REQUEST, START_REQUEST, WATCH_STATUS, HEART_RATE, COMMAND }

/** docs/watch-protocol.md lists the fields of each [type]. */
internal data class WatchMessage(
    val type: WatchMessageType,
    val sessionId: String? = null,
    val stats: LiveStats? = null,
    val startedAtEpochMs: Long? = null,
    val metadata: String? = null,
    val hr: Int? = null,
    val command: Command? = null,
    val sequence: Long = 0,
    val version: Int = PROTOCOL_VERSION,
)
