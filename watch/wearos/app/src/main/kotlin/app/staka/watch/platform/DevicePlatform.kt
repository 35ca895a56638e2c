package app.staka.watch.platform

import android.content.Context
import android.os.SystemClock
import android.util.Log
import app.staka.watch.core.Haptic
import app.staka.watch.core.WatchPlatform
import app.staka.watch.core.WorkoutState
import kotlinx.coroutines.flow.MutableStateFlow
import kotlinx.coroutines.flow.StateFlow
import kotlinx.coroutines.flow.asStateFlow
import java.io.File
import java.io.IOException
import java.time.OffsetDateTime
import java.util.UUID

const val LOG_TAG = "Staka"

class DevicePlatform(private val context: Context, private val link: PhoneLink) : WatchPlatform {
    private val files = FileStore(File(context.noBackupFilesDir, "sessions"))
    private val mutableWorkoutState = MutableStateFlow(WorkoutState.ENDED)

    val workoutState: StateFlow<WorkoutState> = mutableWorkoutState.asStateFlow()

    override fun getEpochMs(): Long = System.currentTimeMillis()

    override fun getMonotonicMs(): Long = SystemClock.elapsedRealtime()

    override fun getUtcOffsetMinutes(): Int = OffsetDateTime.now().offset.totalSeconds / 60

    override fun createSessionId(): String = UUID.randomUUID().toString()

    override fun sendMessage(text: String) = link.sendMessage(text)

    override fun transferRecording(sessionId: String, text: String) = link.transferRecording(sessionId, text)

    override fun playHaptic(haptic: Haptic) = playVibration(context, haptic)

    override fun setWorkoutState(state: WorkoutState) {
        mutableWorkoutState.value = state
    }

    override fun listFileNames(): List<String> = files.listFileNames()

    override fun readFile(fileName: String): String? = accessFile(fileName) { files.readFile(fileName) }

    override fun writeFile(fileName: String, text: String): Boolean =
        accessFile(fileName) { files.writeFile(fileName, text) } != null

    override fun appendFile(fileName: String, text: String): Boolean =
        accessFile(fileName) { files.appendFile(fileName, text) } != null

    override fun deleteFile(fileName: String) = files.deleteFile(fileName)

    /** Returns null when [operation] fails. */
    private fun <Value> accessFile(fileName: String, operation: () -> Value): Value? = try {
        operation()
    } catch (error: IOException) {
        Log.e(LOG_TAG, "Cannot access $fileName", error)
        null
    }
}
