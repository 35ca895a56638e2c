package app.staka.watch.core

enum class Haptic { SPLIT, SEGMENT, FINISH }

enum class WorkoutState { RUNNING, PAUSED, ENDED }

/** What the watch app provides to the controller. No method may call the controller synchronously. */
interface WatchPlatform {
    fun getEpochMs(): Long

    /** It never decreases, and it continues while the watch sleeps. */
    fun getMonotonicMs(): Long

    fun getUtcOffsetMinutes(): Int

    fun createSessionId(): String

    /** Best effort: the protocol tolerates loss, duplication and reordering. */
    fun sendMessage(text: String)

    /** Called again for the same [sessionId] until the phone acknowledges it. */
    fun transferRecording(sessionId: String, text: String)

    fun playHaptic(haptic: Haptic)

    /** Starts, pauses or ends the system's workout session and the sensors. Called on a change. */
    fun setWorkoutState(state: WorkoutState)

    /** The files of one private directory. */
    fun listFileNames(): List<String>

    fun readFile(fileName: String): String?

    /** Replaces the file atomically. Returns false when it fails. */
    fun writeFile(fileName: String, text: String): Boolean

    /** Returns false when it fails. */
    fun appendFile(fileName: String, text: String): Boolean

    fun deleteFile(fileName: String)
}
