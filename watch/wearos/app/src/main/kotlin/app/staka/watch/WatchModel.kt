package app.staka.watch

import android.content.Context
import app.staka.watch.core.Command
import app.staka.watch.core.WatchController
import app.staka.watch.core.WatchScreen
import app.staka.watch.core.WorkoutState
import app.staka.watch.platform.DevicePlatform
import app.staka.watch.platform.HeartRateExercise
import app.staka.watch.platform.MotionSensor
import app.staka.watch.platform.PhoneLink
import app.staka.watch.platform.readPermissions
import kotlinx.coroutines.MainScope
import kotlinx.coroutines.coroutineScope
import kotlinx.coroutines.delay
import kotlinx.coroutines.flow.MutableStateFlow
import kotlinx.coroutines.flow.StateFlow
import kotlinx.coroutines.flow.asStateFlow
import kotlinx.coroutines.flow.collectLatest
import kotlinx.coroutines.flow.combine
import kotlinx.coroutines.flow.distinctUntilChanged
import kotlinx.coroutines.launch

private const val TICK_INTERVAL_MS = 1_000L

/** A node stops being nearby without any event when it changes from Bluetooth to Wi-Fi. */
private const val REACHABILITY_INTERVAL_MS = 5_000L

/** Enough for a Start that waits for the phone to reach its timeout after the app has closed. */
private const val TRAILING_TICK_COUNT = 5

data class UiState(val screen: WatchScreen, val notices: List<Notice>)

/** Connects the controller to the sensors, the phone and the UI, on the main thread. One per process. */
class WatchModel(private val context: Context) {
    private val scope = MainScope()
    private val link = PhoneLink(context, scope)
    private val platform = DevicePlatform(context, link)
    private val controller = WatchController(platform)

    // Sensor values reach the screen with the next tick, which saves 50 recompositions a second.
    private val motion = MotionSensor(context, controller::handleMotion)
    private val exercise = HeartRateExercise(context, controller::handleHeartRate)
    private val isResumed = MutableStateFlow(false)
    private var permissions = readPermissions(context)
    private val mutableUiState = MutableStateFlow(createUiState())

    val uiState: StateFlow<UiState> = mutableUiState.asStateFlow()
    val workoutState: StateFlow<WorkoutState> = platform.workoutState

    init {
        // The state is applied again when the activity resumes: a permission may have been granted,
        // and Android refuses to start a foreground service from the background.
        val stateToApply = combine(workoutState, isResumed) { state, _ -> state }
        scope.launch { stateToApply.collect(::applyWorkoutState) }
        scope.launch { stateToApply.collect(::applyExerciseState) }
        scope.launch {
            combine(workoutState, isResumed) { _, _ -> needsTimers }
                .distinctUntilChanged()
                .collectLatest { isNeeded -> if (isNeeded) runTimers() else repeat(TRAILING_TICK_COUNT) { runTick() } }
        }
    }

    private val needsTimers: Boolean get() = isResumed.value || workoutState.value != WorkoutState.ENDED

    fun pressStart() = updateController { it.pressStart() }

    fun pressCommand(command: Command) = updateController { it.pressCommand(command) }

    fun pressDismiss() = updateController { it.pressDismiss() }

    fun setResumed(isNowResumed: Boolean) {
        permissions = readPermissions(context)
        isResumed.value = isNowResumed
    }

    /** Safe to call from any thread. */
    fun handleMessage(text: String) {
        scope.launch {
            updateController { it.handleMessage(text) }
            if (!needsTimers) handleLinkChange()
        }
    }

    /** Sends pending recordings also while the app is closed. Safe to call from any thread. */
    fun handleLinkChange() {
        scope.launch {
            refreshReachability()
            updateController { it.handleTick() }
        }
    }

    private fun applyWorkoutState(state: WorkoutState) {
        if (state != WorkoutState.ENDED) WorkoutService.start(context)
        if (state == WorkoutState.RUNNING) motion.start() else motion.stop()
    }

    /** The exercise continues through a pause: it is never saved, and heart rate is still displayed. */
    private suspend fun applyExerciseState(state: WorkoutState) {
        if (state != WorkoutState.ENDED && permissions.canReadHeartRate) exercise.start() else exercise.stop()
    }

    private suspend fun runTimers(): Unit = coroutineScope {
        launch {
            while (true) {
                refreshReachability()
                delay(REACHABILITY_INTERVAL_MS)
            }
        }
        while (true) runTick()
    }

    private suspend fun runTick() {
        updateController { it.handleTick() }
        delay(TICK_INTERVAL_MS)
    }

    private suspend fun refreshReachability() {
        val isReachable = link.findPhone()
        updateController { it.handleReachability(isReachable) }
    }

    private fun updateController(action: (WatchController) -> Unit) {
        action(controller)
        mutableUiState.value = createUiState()
    }

    private fun createUiState(): UiState {
        val screen = controller.getScreen()
        return UiState(screen, listNotices(screen, permissions, motion.isAvailable, exercise.hasFailed))
    }
}
