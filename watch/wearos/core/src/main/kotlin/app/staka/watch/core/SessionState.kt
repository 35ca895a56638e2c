package app.staka.watch.core

/** Time without a stroke after which a running session pauses automatically. */
internal const val STROKE_TIMEOUT_MS = 5_000.0
internal const val HEART_RATE_TIMEOUT_MS = 15_000.0

internal enum class SessionTrigger { STROKE_TIMEOUT, STROKE, PAUSE, RESUME, STOP }

enum class SessionState {
    IDLE,
    RUNNING,
    AUTO_PAUSED,
    PAUSED,
    FINISHED,
    SAVED,
    DISCARDED,
    ;

    val isInProgress: Boolean get() = this == RUNNING || this == AUTO_PAUSED || this == PAUSED

    /** Returns the same state when [trigger] does not apply to it. */
    internal fun getNextState(trigger: SessionTrigger): SessionState = when (trigger) {
        SessionTrigger.STROKE_TIMEOUT -> if (this == RUNNING) AUTO_PAUSED else this
        SessionTrigger.STROKE -> if (this == AUTO_PAUSED) RUNNING else this
        SessionTrigger.PAUSE -> if (isInProgress) PAUSED else this
        SessionTrigger.RESUME -> if (this == PAUSED) RUNNING else this
        SessionTrigger.STOP -> if (isInProgress) FINISHED else this
    }
}
