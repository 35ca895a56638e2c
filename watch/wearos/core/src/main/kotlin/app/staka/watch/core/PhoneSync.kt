package app.staka.watch.core

import kotlin.math.max

private const val CONTEXT_FILE_NAME = "context.json"
private const val RETRY_INTERVAL_MS = 30_000L

/** Local calendar days since 1970-01-01. */
private fun getEpochDay(epochMs: Long, utcOffsetMinutes: Int): Long =
    (epochMs + utcOffsetMinutes * 60_000L) / 86_400_000

/** The phone's latest context, and the finished recordings that it has not acknowledged. */
internal class PhoneSync(private val platform: WatchPlatform) {
    var context = readStoredContext() ?: PhoneContext()
        private set
    var isReachable = false
        private set
    private var isContextCurrent = false
    private var sequence = 0L
    private var retryAtMs = 0L
    private val pendingRecordings = mutableListOf<WatchRecording>()

    val pendingSessionIds: List<String> get() = pendingRecordings.map { it.header.sessionId }
    val baseline: Double? get() = context.baseline ?: pendingRecordings.firstNotNullOfOrNull { it.calibratedBaseline }

    val todayDistanceM: Double
        get() {
            val today = getEpochDay(platform.getEpochMs(), platform.getUtcOffsetMinutes())
            val pendingDistanceM =
                pendingRecordings
                    .filter { getEpochDay(it.header.startedAtEpochMs, it.header.utcOffsetMinutes) == today }
                    .map { it.stats }
                    .filter { it.canSaveSession }
                    .sumOf { it.distanceM }
            return pendingDistanceM + if (context.epochDay == today) context.todayDistanceM else 0.0
        }

    fun sendMessage(message: WatchMessage) {
        if (!isReachable) return
        // Following the system time keeps the sequence increasing across restarts and reinstalls.
        sequence = max(sequence + 1, platform.getEpochMs())
        platform.sendMessage(encodeJson(message.copy(sequence = sequence)))
    }

    fun updateReachability(isNowReachable: Boolean) {
        if (isNowReachable == isReachable) return
        isReachable = isNowReachable
        if (isReachable) synchronize() else isContextCurrent = false
    }

    /** [text] is the message that carried [newContext]. It is stored for the next launch. */
    fun applyContext(newContext: PhoneContext, text: String) {
        context = newContext
        isContextCurrent = true
        platform.writeFile(CONTEXT_FILE_NAME, text)
        deleteAcknowledgedRecordings()
    }

    fun addFinishedRecording(recording: WatchRecording) {
        pendingRecordings.add(recording)
        deleteAcknowledgedRecordings()
        if (recording in pendingRecordings) transferRecording(recording)
    }

    fun retryIfDue() {
        if (isReachable && platform.getMonotonicMs() >= retryAtMs) synchronize()
    }

    private fun readStoredContext(): PhoneContext? {
        val message = platform.readFile(CONTEXT_FILE_NAME)?.let(::decodePhoneMessage)
        return (message?.body as? PhoneMessageBody.Context)?.context
    }

    private fun transferRecording(recording: WatchRecording) {
        retryAtMs = platform.getMonotonicMs() + RETRY_INTERVAL_MS
        platform.transferRecording(recording.header.sessionId, recording.encodeDocument())
    }

    private fun synchronize() {
        retryAtMs = platform.getMonotonicMs() + RETRY_INTERVAL_MS
        if (!isContextCurrent) sendMessage(WatchMessage(WatchMessageType.CONTEXT_REQUEST))
        pendingRecordings.forEach(::transferRecording)
    }

    private fun deleteAcknowledgedRecordings() {
        val acknowledgedRecordings = pendingRecordings.filter { it.header.sessionId in context.acknowledgedSessionIds }
        acknowledgedRecordings.forEach { platform.deleteFile(it.fileName) }
        pendingRecordings.removeAll(acknowledgedRecordings)
    }
}
