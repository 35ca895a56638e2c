package app.staka.watch.ui

import java.text.NumberFormat
import kotlin.math.roundToLong
import kotlin.time.Duration.Companion.seconds

const val MISSING_VALUE = "–"

private const val MAX_PACE_SECONDS = 3_600.0

fun formatInteger(value: Number?): String =
    value?.let { NumberFormat.getIntegerInstance().format(it.toDouble().roundToLong()) } ?: MISSING_VALUE

/** "2,880", or "≈2,880" for the watch's estimate. */
fun formatMeters(distanceM: Double, isEstimated: Boolean): String =
    (if (isEstimated) "≈" else "") + formatInteger(distanceM)

/** "12:26" or "3:59:59". Fractions are cut off, as on a stopwatch. */
fun formatDuration(totalSeconds: Double): String = totalSeconds.seconds.toComponents { hours, minutes, seconds, _ ->
    if (hours > 0) "%d:%02d:%02d".format(hours, minutes, seconds) else "%d:%02d".format(minutes, seconds)
}

/** "2:07", from seconds per 500 m. */
fun formatPace(paceSeconds: Double?): String {
    if (paceSeconds == null || paceSeconds <= 0 || paceSeconds >= MAX_PACE_SECONDS) return MISSING_VALUE
    return formatDuration(paceSeconds.roundToLong().toDouble())
}
