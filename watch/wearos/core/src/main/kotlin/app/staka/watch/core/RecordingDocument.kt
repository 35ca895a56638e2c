package app.staka.watch.core

/** Everything that is fixed at Start. */
internal data class RecordingHeader(
    val sessionId: String,
    val startedAtEpochMs: Long,
    val utcOffsetMinutes: Int,
    val plan: List<PlannedSegment>,
    val metadata: String?,
    val autoPause: Boolean,
    val weightKg: Double,
    /** Null when this recording has to calibrate one. */
    val baseline: Double?,
    val usualStrokeLengthM: Double,
    val version: Int = PROTOCOL_VERSION,
)

internal enum class EventType { STROKE, HEART_RATE, ENERGY, PAUSE, RESUME, STOP }

/** docs/watch-protocol.md lists the fields of each [type]. */
internal data class WatchEvent(
    val type: EventType,
    /** Time since Start, pauses included. */
    val timeMs: Long,
    val lengthM: Double? = null,
    val durationMs: Long? = null,
    val normalizedPeakAcceleration: Double? = null,
    val hr: Int? = null,
    val activeKcal: Double? = null,
)

/** A finished recording, as the watch transfers it to the phone. */
internal data class RecordingDocument(
    val header: RecordingHeader,
    val calibratedBaseline: Double?,
    val events: List<WatchEvent>,
    val version: Int = PROTOCOL_VERSION,
)

internal fun decodeHeader(line: String): RecordingHeader? = decodeJson(line) {
    require(get("version").asInt == PROTOCOL_VERSION)
    val (plan, metadata) = readSetup()
    RecordingHeader(
        sessionId = get("sessionId").asString,
        startedAtEpochMs = get("startedAtEpochMs").asLong,
        utcOffsetMinutes = get("utcOffsetMinutes").asInt,
        plan = plan,
        metadata = metadata,
        autoPause = get("autoPause").asBoolean,
        weightKg = get("weightKg").asDouble,
        baseline = getOptional("baseline")?.asDouble,
        usualStrokeLengthM = get("usualStrokeLengthM").asDouble,
    )
}

internal fun decodeEvent(line: String): WatchEvent? = decodeJson(line) {
    WatchEvent(
        type = getEnum("type"),
        timeMs = get("timeMs").asLong,
        lengthM = getOptional("lengthM")?.asDouble,
        durationMs = getOptional("durationMs")?.asLong,
        normalizedPeakAcceleration = getOptional("normalizedPeakAcceleration")?.asDouble,
        hr = getOptional("hr")?.asInt,
        activeKcal = getOptional("activeKcal")?.asDouble,
    )
}
