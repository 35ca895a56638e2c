package app.staka.watch.core

import kotlin.math.abs
import kotlin.math.max
import kotlin.math.min
import kotlin.math.sqrt

internal enum class Wrist { LEFT, RIGHT }

/**
 * Acceleration without gravity (`a`) and gravity (`g`) in m/s², with Core Motion's signs: gravity
 * points to the ground, and on the left wrist x points from the elbow to the hand. Android's
 * sensors report both vectors negated.
 */
data class MotionSample(
    /** The sensor's own timestamp, with any origin. */
    val timeSeconds: Double,
    val ax: Double,
    val ay: Double,
    val az: Double,
    val gx: Double,
    val gy: Double,
    val gz: Double,
)

internal data class DetectedStroke(
    /** Time since the previous stroke, or null for the first stroke after a break. */
    val periodSeconds: Double?,
    /** Peak downward acceleration × period², in meters. Null when [periodSeconds] is null. */
    val normalizedPeakAcceleration: Double?,
)

// docs/watch-estimate.md explains each parameter.
private const val BIAS_TIME_CONSTANT_SECONDS = 5.0
private const val VELOCITY_TIME_CONSTANT_SECONDS = 1.0
private const val ENVELOPE_TIME_CONSTANT_SECONDS = 3.0
private const val ACCELERATION_TIME_CONSTANT_SECONDS = 0.05
private const val MIN_SPEED_THRESHOLD_MPS = 0.45
private const val ENVELOPE_THRESHOLD_RATIO = 0.35
private const val REARM_THRESHOLD_RATIO = 0.5
private const val MIN_TRAVEL_M = 0.25
private const val MIN_FOREARM_ELEVATION_SINE = 0.3
private const val FOREARM_WINDOW_SECONDS = 1.5
private const val MIN_PERIOD_SECONDS = 0.8
private const val MAX_PERIOD_SECONDS = 5.0
private const val MAX_SAMPLE_INTERVAL_SECONDS = 0.5

private val FIRST_STROKE = DetectedStroke(periodSeconds = null, normalizedPeakAcceleration = null)

/** Counts downward swings of a raised arm, from the wrist's vertical velocity. */
internal class StrokeDetector(wrist: Wrist) {
    // Mirroring negates x in both vectors. Their dot product is unchanged, so only the gate uses it.
    private val mirrorSign = if (wrist == Wrist.RIGHT) -1 else 1
    private var previousTimeSeconds = Double.NEGATIVE_INFINITY
    private var bias = 0.0
    private var velocityMps = 0.0
    private var envelopeMps = 0.0
    private var smoothedAcceleration = 0.0
    private var peakAcceleration = 0.0
    private var travelM = 0.0
    private var peakSpeedMps = 0.0
    private var isArmed = true
    private var forearmRaisedAtSeconds = Double.NEGATIVE_INFINITY
    private var forearmLoweredAtSeconds = Double.NEGATIVE_INFINITY
    private var isFirstStrokePending = false
    private var strokeAtSeconds = Double.NEGATIVE_INFINITY
    private var previousPeriodSeconds = Double.POSITIVE_INFINITY

    /** Returns two strokes when the second one confirms the first. */
    fun addSample(sample: MotionSample): List<DetectedStroke> {
        val (timeSeconds, ax, ay, az, gx, gy, gz) = sample
        val gravity = sqrt(gx * gx + gy * gy + gz * gz)
        val upwardAcceleration = (ax * gx + ay * gy + az * gz) / gravity
        val intervalSeconds = timeSeconds - previousTimeSeconds
        if (!upwardAcceleration.isFinite() || !(intervalSeconds > 0)) return emptyList()

        previousTimeSeconds = timeSeconds
        val elevationSine = -mirrorSign * gx / gravity
        if (elevationSine > MIN_FOREARM_ELEVATION_SINE) forearmRaisedAtSeconds = timeSeconds
        if (elevationSine < -MIN_FOREARM_ELEVATION_SINE) forearmLoweredAtSeconds = timeSeconds
        if (intervalSeconds > MAX_SAMPLE_INTERVAL_SECONDS) {
            velocityMps = 0.0
            return emptyList()
        }
        updateFilters(upwardAcceleration, intervalSeconds)
        return if (detectDownswing()) acceptDownswing(timeSeconds) else confirmFirstStroke()
    }

    private fun updateFilters(upwardAcceleration: Double, intervalSeconds: Double) {
        bias += (upwardAcceleration - bias) * intervalSeconds / BIAS_TIME_CONSTANT_SECONDS
        val acceleration = upwardAcceleration - bias
        velocityMps += (acceleration - velocityMps / VELOCITY_TIME_CONSTANT_SECONDS) * intervalSeconds
        val envelopeDecay = 1 - intervalSeconds / ENVELOPE_TIME_CONSTANT_SECONDS
        envelopeMps = max(abs(velocityMps), envelopeMps * envelopeDecay)

        val smoothing = intervalSeconds / (ACCELERATION_TIME_CONSTANT_SECONDS + intervalSeconds)
        smoothedAcceleration += (acceleration - smoothedAcceleration) * smoothing
        peakAcceleration = max(peakAcceleration, -smoothedAcceleration)

        val isMovingDown = velocityMps < 0
        travelM = if (isMovingDown) travelM - velocityMps * intervalSeconds else 0.0
        peakSpeedMps = if (isMovingDown) max(peakSpeedMps, -velocityMps) else 0.0
    }

    private fun detectDownswing(): Boolean {
        val thresholdMps = max(MIN_SPEED_THRESHOLD_MPS, ENVELOPE_THRESHOLD_RATIO * envelopeMps)
        if (!isArmed && velocityMps > REARM_THRESHOLD_RATIO * thresholdMps) {
            isArmed = true
            peakAcceleration = 0.0
        }
        if (!isArmed || peakSpeedMps <= thresholdMps || travelM < MIN_TRAVEL_M) return false
        isArmed = false
        return true
    }

    private fun acceptDownswing(timeSeconds: Double): List<DetectedStroke> {
        val periodSeconds = timeSeconds - strokeAtSeconds
        if (periodSeconds < MIN_PERIOD_SECONDS) return emptyList()
        if (timeSeconds - forearmRaisedAtSeconds > FOREARM_WINDOW_SECONDS) return emptyList()

        // The shorter of two periods, so that one hesitation does not count as a harder pull.
        val cycleSeconds = min(periodSeconds, previousPeriodSeconds)
        val confirmedStrokes = if (isFirstStrokePending) listOf(FIRST_STROKE) else emptyList()
        strokeAtSeconds = timeSeconds
        previousPeriodSeconds = periodSeconds
        isFirstStrokePending = periodSeconds > MAX_PERIOD_SECONDS
        if (isFirstStrokePending) return confirmFirstStroke()
        return confirmedStrokes + DetectedStroke(periodSeconds, peakAcceleration * cycleSeconds * cycleSeconds)
    }

    /** Sitting down is a single downswing too, but the forearm does not rotate through it. */
    private fun confirmFirstStroke(): List<DetectedStroke> {
        if (!isFirstStrokePending) return emptyList()
        if (abs(strokeAtSeconds - forearmLoweredAtSeconds) > FOREARM_WINDOW_SECONDS) return emptyList()
        isFirstStrokePending = false
        return listOf(FIRST_STROKE)
    }
}
