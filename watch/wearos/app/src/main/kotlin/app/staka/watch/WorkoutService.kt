package app.staka.watch

import android.content.Context
import android.content.Intent
import android.os.PowerManager
import android.util.Log
import androidx.lifecycle.LifecycleService
import androidx.lifecycle.lifecycleScope
import app.staka.watch.core.WorkoutState
import app.staka.watch.platform.LOG_TAG
import kotlinx.coroutines.Job
import kotlinx.coroutines.launch
import kotlin.time.Duration.Companion.hours

private val WAKE_LOCK_TIMEOUT = 25.hours

/** Keeps the process, the motion sensors and the tick running with the screen off, until the workout ends. */
class WorkoutService : LifecycleService() {
    private val wakeLock by lazy {
        getSystemService(PowerManager::class.java).newWakeLock(PowerManager.PARTIAL_WAKE_LOCK, "staka:workout")
    }
    private var stateJob: Job? = null

    override fun onCreate() {
        super.onCreate()
        wakeLock.acquire(WAKE_LOCK_TIMEOUT.inWholeMilliseconds)
    }

    override fun onStartCommand(intent: Intent?, flags: Int, startId: Int): Int {
        super.onStartCommand(intent, flags, startId)
        // Stopping before this call would crash the app, even when the workout has already ended.
        enterForeground()
        stateJob?.cancel()
        stateJob = lifecycleScope.launch {
            watchModel.workoutState.collect { if (it == WorkoutState.ENDED) stopSelf(startId) }
        }
        // After a crash the system restarts the process, and the controller reopens the recording.
        return START_STICKY
    }

    override fun onDestroy() {
        if (wakeLock.isHeld) wakeLock.release()
        super.onDestroy()
    }

    private fun enterForeground() {
        val isPaused = watchModel.workoutState.value == WorkoutState.PAUSED
        try {
            // This overload takes the service type from the manifest.
            startForeground(WORKOUT_NOTIFICATION_ID, createWorkoutNotification(this, isPaused))
        } catch (error: IllegalStateException) {
            Log.w(LOG_TAG, "startForeground is not allowed in the background", error)
            stopSelf()
        }
    }

    companion object {
        /** Also updates the notification of the running service. */
        fun start(context: Context) {
            try {
                context.startForegroundService(Intent(context, WorkoutService::class.java))
            } catch (error: IllegalStateException) {
                Log.w(LOG_TAG, "startForegroundService is not allowed until the activity resumes", error)
            }
        }
    }
}
