package app.staka.watch.core

import kotlin.math.roundToInt

private const val START_TIMEOUT_MS = 3_000L
private const val MIRROR_STALE_MS = 5_000L
private const val MIRROR_TIMEOUT_MS = 600_000L

/** A sequence further behind comes from a phone that restarted after its clock was set back. */
private const val MAX_MESSAGE_DELAY_MS = 60_000L

private data class DisplayedSession(val sessionId: String, val stats: LiveStats)

private class HeartRateReading(val hr: Int, val receivedAtMs: Long)

private sealed interface Mode {
    val session: DisplayedSession? get() = null

    data object Idle : Mode

    class Starting(val sessionId: String, val timeoutAtMs: Long) : Mode

    class Recording(override val session: DisplayedSession, val recording: WatchRecording) : Mode

    /** Displays a monitor session that the phone owns. */
    class Mirroring(override val session: DisplayedSession, val receivedAtMs: Long) : Mode

    class Done(override val session: DisplayedSession, val isEstimated: Boolean) : Mode
}

/**
 * Every rule of the watch side: a port of watch/reference/watchController.ts. Call it from one
 * thread, and read [getScreen] afterwards.
 *
 * It restores the recordings in the platform's files. The phone counts as unreachable at first.
 */
class WatchController(private val platform: WatchPlatform) {
    private val sync = PhoneSync(platform)
    private val sequenceByType = mutableMapOf<String, Long>()
    private val stoppedMirrorIds = mutableSetOf<String>()
    private var mode: Mode = Mode.Idle
    private var detector = StrokeDetector(sync.context.wrist)
    private var workoutState = WorkoutState.ENDED
    private var heartRate: HeartRateReading? = null
    private var problem: WatchProblem? = null

    private val activeRecording: WatchRecording? get() = (mode as? Mode.Recording)?.recording
    private val mirroredSession: DisplayedSession? get() = (mode as? Mode.Mirroring)?.session
    private val mirrorAgeMs: Long get() = (mode as? Mode.Mirroring)?.let { platform.getMonotonicMs() - it.receivedAtMs }
        ?: 0
    private val recentHeartRate: Int?
        get() = heartRate?.takeIf { platform.getMonotonicMs() - it.receivedAtMs <= HEART_RATE_TIMEOUT_MS }?.hr

    init {
        restoreRecordings()
    }

    fun pressStart() {
        if (mode != Mode.Idle) return
        val sessionId = platform.createSessionId()
        if (!sync.isReachable) return startRecording(sessionId, SessionSetup())
        changeMode(Mode.Starting(sessionId, platform.getMonotonicMs() + START_TIMEOUT_MS))
        sync.sendMessage(WatchMessage(WatchMessageType.START_REQUEST, sessionId))
    }

    fun pressCommand(command: Command) {
        mirroredSession?.let {
            sync.sendMessage(WatchMessage(WatchMessageType.COMMAND, it.sessionId, command = command))
        }
        applyCommand(command)
    }

    /** Leaves the Done screen and clears the problem. */
    fun pressDismiss() {
        problem = null
        if (mode is Mode.Done) changeMode(Mode.Idle)
    }

    fun handleMotion(sample: MotionSample) {
        val recording = activeRecording ?: return
        val strokes = detector.addSample(sample)
        if (strokes.isEmpty()) return
        strokes.forEach(recording::addStroke)
        publishRecording(recording)
    }

    fun handleHeartRate(bpm: Double) {
        // Sensors report 0 without skin contact.
        if (!(bpm >= 1)) return
        val hr = bpm.roundToInt()
        heartRate = HeartRateReading(hr, platform.getMonotonicMs())
        activeRecording?.addHeartRate(hr)
    }

    /** [workoutKcal] is the active energy since the system's workout session started. */
    fun handleEnergy(workoutKcal: Double) {
        if (workoutKcal >= 0) activeRecording?.addEnergy(workoutKcal)
    }

    fun handleMessage(text: String) {
        val message = decodePhoneMessage(text)
        if (message == null) {
            problem = getDecodeProblem(text)
            return
        }
        if (problem != WatchProblem.STORAGE_FAILED) problem = null
        val delayMs = sequenceByType.getOrDefault(message.type, -1) - message.sequence
        if (delayMs in 0..MAX_MESSAGE_DELAY_MS) return
        sequenceByType[message.type] = message.sequence
        applyMessage(message.body, text)
    }

    fun handleReachability(isReachable: Boolean) = sync.updateReachability(isReachable)

    /** Call once a second while the app runs. */
    fun handleTick() {
        sync.retryIfDue()
        val mode = mode
        if (mode is Mode.Recording) {
            publishRecording(mode.recording)
        } else if (mode is Mode.Starting && platform.getMonotonicMs() >= mode.timeoutAtMs) {
            startRecording(mode.sessionId, SessionSetup())
        } else if (mirrorAgeMs >= MIRROR_TIMEOUT_MS) {
            changeMode(Mode.Idle)
        } else if (mode is Mode.Mirroring) {
            sync.sendMessage(WatchMessage(WatchMessageType.HEART_RATE, mode.session.sessionId, hr = recentHeartRate))
        }
    }

    fun getScreen(): WatchScreen {
        val screen =
            WatchScreen(
                todayDistanceM = sync.todayDistanceM,
                pendingCount = sync.pendingSessionIds.size,
                stats = mode.session?.stats,
                isPhoneConnected = sync.isReachable && mirrorAgeMs <= MIRROR_STALE_MS,
                problem = problem,
            )
        return when (val mode = mode) {
            is Mode.Idle -> screen.copy(kind = ScreenKind.START)

            is Mode.Starting -> screen.copy(kind = ScreenKind.STARTING)

            is Mode.Recording -> screen.copy(
                kind = ScreenKind.LIVE,
                isEstimated = true,
                isCalibrating = mode.recording.baseline == null,
            )

            is Mode.Mirroring -> screen.copy(kind = ScreenKind.LIVE, stats = getMirroredStats(mode.session.stats))

            is Mode.Done -> screen.copy(
                kind = ScreenKind.DONE,
                isEstimated = mode.isEstimated,
                syncState = getSyncState(mode),
            )
        }
    }

    private fun changeMode(nextMode: Mode) {
        val previous = mode.session
        val current = nextMode.session
        if (previous != null && previous.sessionId == current?.sessionId) {
            getHaptic(previous.stats, current.stats)?.let(platform::playHaptic)
        }
        mode = nextMode
        val nextWorkoutState = getWorkoutState(current?.stats)
        if (nextWorkoutState == workoutState) return
        workoutState = nextWorkoutState
        platform.setWorkoutState(workoutState)
    }

    /** Passes the current stats of [recording] to the screen and the phone. */
    private fun publishRecording(recording: WatchRecording) {
        recording.advanceTime()
        val header = recording.header
        val session = DisplayedSession(header.sessionId, recording.stats)
        sync.sendMessage(
            WatchMessage(
                WatchMessageType.WATCH_STATUS,
                header.sessionId,
                session.stats,
                header.startedAtEpochMs,
                header.metadata,
            ),
        )
        if (recording.hasWriteFailed) problem = WatchProblem.STORAGE_FAILED
        if (session.stats.state.isInProgress) {
            changeMode(Mode.Recording(session, recording))
        } else {
            sync.addFinishedRecording(recording)
            changeMode(Mode.Done(session, isEstimated = true))
        }
    }

    private fun startRecording(sessionId: String, setup: SessionSetup) {
        val header =
            RecordingHeader(
                sessionId = sessionId,
                startedAtEpochMs = platform.getEpochMs(),
                utcOffsetMinutes = platform.getUtcOffsetMinutes(),
                plan = setup.plan,
                metadata = setup.metadata,
                autoPause = sync.context.autoPause,
                weightKg = sync.context.weightKg,
                baseline = sync.baseline,
                usualStrokeLengthM = sync.context.usualStrokeLengthM,
            )
        detector = StrokeDetector(sync.context.wrist)
        // A recording that replaces a mirror continues its workout session.
        val isWorkoutNew = workoutState == WorkoutState.ENDED
        publishRecording(WatchRecording(platform, header, restoredEvents = null, isWorkoutNew))
    }

    private fun canStartRecording(sessionId: String): Boolean =
        activeRecording == null && sessionId !in sync.pendingSessionIds + sync.context.acknowledgedSessionIds

    private fun applyCommand(command: Command) {
        val mode = mode
        if (mode is Mode.Recording) {
            mode.recording.applyCommand(command)
            publishRecording(mode.recording)
        } else if (mode is Mode.Mirroring && command == Command.STOP) {
            val (sessionId, stats) = mode.session
            stoppedMirrorIds.add(sessionId)
            applyMonitorStatus(DisplayedSession(sessionId, stats.copy(state = SessionState.FINISHED)))
        }
    }

    private fun applyMonitorStatus(session: DisplayedSession) {
        if (activeRecording != null) return
        if (!session.stats.state.isInProgress) {
            if (mode.session?.sessionId == session.sessionId) changeMode(Mode.Done(session, isEstimated = false))
        } else if (session.sessionId in stoppedMirrorIds) {
            sync.sendMessage(WatchMessage(WatchMessageType.COMMAND, session.sessionId, command = Command.STOP))
        } else {
            changeMode(Mode.Mirroring(session, platform.getMonotonicMs()))
        }
    }

    private fun applyMessage(body: PhoneMessageBody, text: String) {
        when (body) {
            is PhoneMessageBody.Context -> sync.applyContext(body.context, text)

            is PhoneMessageBody.MonitorStatus -> applyMonitorStatus(DisplayedSession(body.sessionId, body.stats))

            is PhoneMessageBody.Start -> {
                if (canStartRecording(body.sessionId)) startRecording(body.sessionId, body.setup)
            }

            is PhoneMessageBody.SessionCommand -> {
                if (mode.session?.sessionId == body.sessionId) applyCommand(body.command)
            }
        }
    }

    private fun getMirroredStats(stats: LiveStats): LiveStats {
        if (mirrorAgeMs <= MIRROR_STALE_MS) return stats.copy(hr = stats.hr ?: recentHeartRate)
        return stats.copy(paceSeconds = null, spm = null, hr = recentHeartRate)
    }

    private fun getSyncState(mode: Mode.Done): SyncState? = when {
        !mode.isEstimated -> null
        !mode.session.stats.canSaveSession -> SyncState.TOO_SHORT
        mode.session.sessionId in sync.pendingSessionIds -> SyncState.PENDING
        else -> SyncState.SYNCED
    }

    private fun restoreRecordings() {
        for (fileName in platform.listFileNames().filter { it.endsWith(LOG_EXTENSION) }.sorted()) {
            val recording = restoreRecording(platform, fileName)
            if (recording == null) {
                problem = WatchProblem.STORAGE_FAILED
                continue
            }
            // A second unfinished log remains only when its `stop` could not be written.
            if (activeRecording != null) recording.applyCommand(Command.STOP)
            if (recording.stats.state.isInProgress) {
                publishRecording(recording)
            } else {
                sync.addFinishedRecording(recording)
            }
        }
    }
}
