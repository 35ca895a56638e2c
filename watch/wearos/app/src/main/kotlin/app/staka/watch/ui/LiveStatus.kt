package app.staka.watch.ui

import androidx.annotation.StringRes
import app.staka.watch.R
import app.staka.watch.core.LiveStats
import app.staka.watch.core.SPLIT_DISTANCE_M
import app.staka.watch.core.SegmentKind
import app.staka.watch.core.SessionState
import app.staka.watch.core.WatchScreen

val LiveStats.isResting: Boolean get() = segment?.plan?.kind == SegmentKind.REST

/** The text of a state that replaces the Live header, or null. */
@StringRes
fun getStatusTextId(screen: WatchScreen, stats: LiveStats): Int? = when {
    !screen.isEstimated && !screen.isPhoneConnected -> R.string.status_phone_disconnected
    stats.state == SessionState.PAUSED -> R.string.status_paused
    stats.movingSeconds == 0.0 -> R.string.status_awaiting_stroke
    stats.state == SessionState.AUTO_PAUSED -> R.string.status_auto_paused
    screen.isCalibrating && !stats.isResting -> R.string.status_calibrating
    else -> null
}

/** From 0 to 1: through the current segment, or in a free session through the current 500 m. */
fun getProgress(stats: LiveStats): Float {
    val segment = stats.segment ?: return (stats.distanceM % SPLIT_DISTANCE_M / SPLIT_DISTANCE_M).toFloat()
    return (1 - segment.remainingAmount / segment.plan.goal.amount).toFloat().coerceIn(0f, 1f)
}
