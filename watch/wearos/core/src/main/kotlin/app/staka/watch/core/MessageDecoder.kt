package app.staka.watch.core

import com.google.gson.JsonObject

/** The ID becomes a file name. */
private val SESSION_ID_PATTERN = Regex("[A-Za-z0-9_-]{1,64}")

/** Returns null for a message that cannot be read. [getDecodeProblem] gives the reason. */
internal fun decodePhoneMessage(text: String): PhoneMessage? = decodeJson(text) {
    require(get("version").asInt == PROTOCOL_VERSION)
    val type = get("type").asString
    PhoneMessage(type, get("sequence").asLong, readBody(type))
}

internal fun getDecodeProblem(text: String): WatchProblem {
    val version = decodeJson(text) { get("version").asInt } ?: PROTOCOL_VERSION
    return if (version == PROTOCOL_VERSION) WatchProblem.MALFORMED else WatchProblem.UNSUPPORTED_VERSION
}

private fun JsonObject.readSessionId(): String = get("sessionId").asString.also {
    require(SESSION_ID_PATTERN.matches(it))
}

internal fun JsonObject.readSetup(): SessionSetup = SessionSetup(
    plan = getAsJsonArray("plan").map { it.asJsonObject.readPlannedSegment() },
    metadata = getOptional("metadata")?.asString,
)

private fun JsonObject.readBody(type: String): PhoneMessageBody = when (type) {
    "context" -> PhoneMessageBody.Context(getAsJsonObject("context").readContext())
    "start" -> PhoneMessageBody.Start(readSessionId(), getAsJsonObject("setup").readSetup())
    "monitorStatus" -> PhoneMessageBody.MonitorStatus(readSessionId(), getAsJsonObject("stats").readStats())
    "command" -> PhoneMessageBody.SessionCommand(readSessionId(), getEnum("command"))
    else -> throw IllegalArgumentException("Unknown message type $type.")
}

private fun JsonObject.readContext(): PhoneContext = PhoneContext(
    wrist = getEnum("wrist"),
    autoPause = get("autoPause").asBoolean,
    weightKg = get("weightKg").asDouble.also { require(it > 0) },
    baseline = getOptional("baseline")?.asDouble?.also { require(it > 0) },
    usualStrokeLengthM = get("usualStrokeLengthM").asDouble.also { require(it in STROKE_LENGTH_RANGE_M) },
    epochDay = get("epochDay").asLong,
    todayDistanceM = get("todayDistanceM").asDouble.also { require(it >= 0) },
    acknowledgedSessionIds = getAsJsonArray("acknowledgedSessionIds").map { it.asString },
)

private fun JsonObject.readPlannedSegment(): PlannedSegment {
    val goal = getAsJsonObject("goal")
    return PlannedSegment(
        kind = getEnum("kind"),
        goal = SegmentGoal(goal.getEnum("unit"), goal.get("amount").asDouble.also { require(it > 0) }),
        targetPaceSeconds = getOptional("targetPaceSeconds")?.asDouble,
        targetSpm = getOptional("targetSpm")?.asDouble,
    )
}

private fun JsonObject.readStats(): LiveStats = LiveStats(
    state = getEnum("state"),
    movingSeconds = get("movingSeconds").asDouble.also { require(it >= 0) },
    distanceM = get("distanceM").asDouble.also { require(it >= 0) },
    strokes = get("strokes").asInt.also { require(it >= 0) },
    paceSeconds = getOptional("paceSeconds")?.asDouble,
    averagePaceSeconds = getOptional("averagePaceSeconds")?.asDouble,
    spm = getOptional("spm")?.asDouble,
    hr = getOptional("hr")?.asInt,
    activeKcal = getOptional("activeKcal")?.asDouble,
    segment = getOptional("segment")?.asJsonObject?.readSegmentStats(),
)

private fun JsonObject.readSegmentStats(): SegmentStats = SegmentStats(
    index = get("index").asInt,
    count = get("count").asInt,
    plan = getAsJsonObject("plan").readPlannedSegment(),
    remainingAmount = get("remainingAmount").asDouble,
)
