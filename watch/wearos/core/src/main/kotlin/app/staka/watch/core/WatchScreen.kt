package app.staka.watch.core

import kotlin.math.floor

const val SPLIT_DISTANCE_M = 500

/** [STARTING] is the wait for the phone's answer to Start. */
enum class ScreenKind { START, STARTING, LIVE, DONE }

enum class SyncState { PENDING, SYNCED, TOO_SHORT }

enum class WatchProblem { MALFORMED, UNSUPPORTED_VERSION, STORAGE_FAILED }

/** Everything that the watch app displays. */
data class WatchScreen(
    val kind: ScreenKind = ScreenKind.START,
    val todayDistanceM: Double = 0.0,
    /** Finished recordings that the phone has not acknowledged. */
    val pendingCount: Int = 0,
    /** Null on START and STARTING. */
    val stats: LiveStats? = null,
    /** False when [stats] are a monitor's. */
    val isEstimated: Boolean = false,
    /** The athlete should hold their usual effort. */
    val isCalibrating: Boolean = false,
    val isPhoneConnected: Boolean = false,
    /** Null unless DONE shows the watch's own recording. */
    val syncState: SyncState? = null,
    val problem: WatchProblem? = null,
)

/** The signal for the change between two stats of one session. */
internal fun getHaptic(previous: LiveStats, current: LiveStats): Haptic? = when {
    !current.state.isInProgress -> Haptic.FINISH.takeIf { previous.state.isInProgress }
    current.segment?.index != previous.segment?.index -> Haptic.SEGMENT
    floor(current.distanceM / SPLIT_DISTANCE_M) > floor(previous.distanceM / SPLIT_DISTANCE_M) -> Haptic.SPLIT
    else -> null
}

/** An auto-pause keeps the sensors on, since only they can end it. */
internal fun getWorkoutState(stats: LiveStats?): WorkoutState = when (stats?.state) {
    SessionState.RUNNING, SessionState.AUTO_PAUSED -> WorkoutState.RUNNING
    SessionState.PAUSED -> WorkoutState.PAUSED
    else -> WorkoutState.ENDED
}
