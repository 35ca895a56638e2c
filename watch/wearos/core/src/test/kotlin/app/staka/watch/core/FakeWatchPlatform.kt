package app.staka.watch.core

/** What the controller has asked the platform to do, in order. */
class WatchOutputs {
    val messages = mutableListOf<String>()
    val transfers = mutableListOf<String>()
    val haptics = mutableListOf<Haptic>()
    val workoutStates = mutableListOf<WorkoutState>()
}

/** The same platform as test/fakes/fakeWatchPlatform.ts, on which the vectors were generated. */
class FakeWatchPlatform : WatchPlatform {
    var elapsedMs = 0L
    var isStorageFull = false
    private var outputs = WatchOutputs()
    private val files = sortedMapOf<String, String>()
    private var sessionCount = 0

    /** Returns the outputs since the previous call. */
    fun takeOutputs(): WatchOutputs = outputs.also { outputs = WatchOutputs() }

    override fun getEpochMs() = 1_799_910_000_000 + elapsedMs

    override fun getMonotonicMs() = elapsedMs

    override fun getUtcOffsetMinutes() = 60

    override fun createSessionId() = "watch-${++sessionCount}"

    override fun sendMessage(text: String) {
        outputs.messages.add(text)
    }

    override fun transferRecording(sessionId: String, text: String) {
        outputs.transfers.add(text)
    }

    override fun playHaptic(haptic: Haptic) {
        outputs.haptics.add(haptic)
    }

    override fun setWorkoutState(state: WorkoutState) {
        outputs.workoutStates.add(state)
    }

    override fun listFileNames() = files.keys.toList()

    override fun readFile(fileName: String) = files[fileName]

    override fun writeFile(fileName: String, text: String): Boolean {
        if (!isStorageFull) files[fileName] = text
        return !isStorageFull
    }

    override fun appendFile(fileName: String, text: String) = writeFile(fileName, files[fileName].orEmpty() + text)

    override fun deleteFile(fileName: String) {
        files.remove(fileName)
    }
}
