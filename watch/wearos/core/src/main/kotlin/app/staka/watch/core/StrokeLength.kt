package app.staka.watch.core

internal val STROKE_LENGTH_RANGE_M = 1.5..12.0
private const val BASELINE_STROKE_LENGTH_M = 3.0
private const val CALIBRATION_STROKE_COUNT = 20

/** A stroke that cannot be compared with a baseline has the usual length. */
internal fun estimateStrokeLengthM(
    normalizedPeakAcceleration: Double?,
    baseline: Double?,
    usualStrokeLengthM: Double,
): Double {
    if (normalizedPeakAcceleration == null || baseline == null) return usualStrokeLengthM
    return (BASELINE_STROKE_LENGTH_M * normalizedPeakAcceleration / baseline).coerceIn(STROKE_LENGTH_RANGE_M)
}

/**
 * Returns the baseline at which the median of the first 20 strokes has [usualStrokeLengthM], or
 * null while there are fewer.
 */
internal fun calibrateBaseline(normalizedPeakAccelerations: List<Double>, usualStrokeLengthM: Double): Double? {
    if (normalizedPeakAccelerations.size < CALIBRATION_STROKE_COUNT) return null
    val sortedValues = normalizedPeakAccelerations.take(CALIBRATION_STROKE_COUNT).sorted()
    val middleIndex = CALIBRATION_STROKE_COUNT / 2
    val median = (sortedValues[middleIndex - 1] + sortedValues[middleIndex]) / 2
    return BASELINE_STROKE_LENGTH_M * median / usualStrokeLengthM
}
