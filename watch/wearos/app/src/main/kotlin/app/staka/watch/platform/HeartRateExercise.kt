package app.staka.watch.platform

import android.annotation.SuppressLint
import android.content.Context
import android.util.Log
import androidx.health.services.client.ExerciseUpdateCallback
import androidx.health.services.client.HealthServices
import androidx.health.services.client.data.Availability
import androidx.health.services.client.data.BatchingMode
import androidx.health.services.client.data.DataType
import androidx.health.services.client.data.ExerciseCapabilities
import androidx.health.services.client.data.ExerciseConfig
import androidx.health.services.client.data.ExerciseLapSummary
import androidx.health.services.client.data.ExerciseTrackedStatus
import androidx.health.services.client.data.ExerciseType
import androidx.health.services.client.data.ExerciseUpdate
import kotlinx.coroutines.currentCoroutineContext
import kotlinx.coroutines.ensureActive
import kotlinx.coroutines.guava.await

/** By default, values are held back for minutes while the screen is off. */
private val FREQUENT_BATCHING_MODES = setOf(BatchingMode.HEART_RATE_5_SECONDS)

/** In order of preference. There is no type for a ski erg. */
private val EXERCISE_TYPES =
    listOf(ExerciseType.CROSS_COUNTRY_SKIING, ExerciseType.ROWING_MACHINE, ExerciseType.WORKOUT)

/**
 * A Health Services exercise, which measures heart rate with the screen off. Its calories are not
 * used, because they include basal energy.
 */
@SuppressLint("RestrictedApi") // ExerciseTrackedStatus is restricted, but a public property returns its values.
class HeartRateExercise(context: Context, private val onHeartRate: (Double) -> Unit) : ExerciseUpdateCallback {
    private val client = HealthServices.getClient(context).exerciseClient

    /** The exercise could not start, or another app's exercise has replaced it. */
    var hasFailed = false
        private set

    /** Continues an exercise that has outlived a crash, and never replaces that of another app. */
    suspend fun start() = runRequest("start") {
        val status = readStatus()
        hasFailed = status == ExerciseTrackedStatus.OTHER_APP_IN_PROGRESS
        if (!hasFailed) client.setUpdateCallback(this)
        if (status == ExerciseTrackedStatus.NO_EXERCISE_IN_PROGRESS) {
            client.startExerciseAsync(createConfig(client.getCapabilitiesAsync().await())).await()
        }
    }

    suspend fun stop() = runRequest("end") {
        if (readStatus() == ExerciseTrackedStatus.OWNED_EXERCISE_IN_PROGRESS) client.endExerciseAsync().await()
        hasFailed = false
    }

    // Health Services calls these on the main thread.
    override fun onExerciseUpdateReceived(update: ExerciseUpdate) {
        hasFailed = update.exerciseStateInfo.state.isEnded
        update.latestMetrics.getData(DataType.HEART_RATE_BPM).lastOrNull()?.let { onHeartRate(it.value) }
    }

    override fun onRegistrationFailed(throwable: Throwable) {
        Log.w(LOG_TAG, "Cannot register for exercise updates", throwable)
        hasFailed = true
    }

    override fun onRegistered() = Unit

    override fun onLapSummaryReceived(lapSummary: ExerciseLapSummary) = Unit

    override fun onAvailabilityChanged(dataType: DataType<*, *>, availability: Availability) = Unit

    private suspend fun readStatus(): Int = client.getCurrentExerciseInfoAsync().await().exerciseTrackedStatus

    private fun createConfig(capabilities: ExerciseCapabilities): ExerciseConfig {
        val exerciseType = EXERCISE_TYPES.first {
            DataType.HEART_RATE_BPM in capabilities.typeToCapabilities[it]?.supportedDataTypes.orEmpty()
        }
        val batchingModes = capabilities.supportedBatchingModeOverrides intersect FREQUENT_BATCHING_MODES
        return ExerciseConfig.builder(exerciseType)
            .setDataTypes(setOf(DataType.HEART_RATE_BPM))
            .setIsAutoPauseAndResumeEnabled(false)
            .setIsGpsEnabled(false)
            .setBatchingModeOverrides(batchingModes)
            .build()
    }

    /** The futures fail with several unrelated exception types, none of which may end the recording. */
    private suspend fun runRequest(action: String, request: suspend () -> Unit) {
        try {
            request()
        } catch (error: Exception) {
            currentCoroutineContext().ensureActive()
            Log.w(LOG_TAG, "Cannot $action the exercise", error)
            hasFailed = true
        }
    }
}
