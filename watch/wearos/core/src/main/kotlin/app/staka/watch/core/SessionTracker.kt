package app.staka.watch.core

import kotlin.math.max
import kotlin.math.min
import kotlin.math.round

private const val MAX_MOVING_MS = 24 * 3_600_000.0
private const val RATE_STROKE_COUNT = 3
private const val NEVER_MS = Double.POSITIVE_INFINITY

private class Stroke(val timeMs: Double, val lengthM: Double, val durationMs: Double, val hasPeriod: Boolean) {
    // The calorie terms are those of client/domain/session/calories.ts.
    val workKcal: Double
        get() {
            val speedMps = lengthM * 1000 / durationMs
            val powerW = 2.8 * speedMps * speedMps * speedMps
            return 3.44 * powerW * durationMs / 3_600_000
        }
}

/** Derives state and totals from events. The result does not depend on when [advanceTo] runs. */
internal class SessionTracker(private val header: RecordingHeader) {
    var state = SessionState.RUNNING
        private set
    private val plan = PlanProgress(header.plan)
    private var isAwaitingFirstStroke = header.autoPause || header.plan.isNotEmpty()
    private var timeMs = 0.0
    private var stateChangedAtMs = 0.0
    private var activityAtMs = 0.0
    private var movingMs = 0.0
    private var distanceM = 0.0
    private var workKcal = 0.0
    private var strokes = 0
    private var recentStrokes = emptyList<Stroke>()
    private var heartRateEvent: WatchEvent? = null
    private var activeKcal: Double? = null

    private val totals: Totals
        get() = Totals(movingMs / 1000, distanceM, workKcal + 3.78 * header.weightKg * movingMs / 3_600_000)

    val stats: LiveStats
        get() {
            val hasRates = state == SessionState.RUNNING && recentStrokes.any { timeMs - it.timeMs < STROKE_TIMEOUT_MS }
            val recentSeconds = recentStrokes.sumOf { it.durationMs } / 1000
            return LiveStats(
                state = state,
                movingSeconds = movingMs / 1000,
                distanceM = distanceM,
                strokes = strokes,
                paceSeconds = if (hasRates) 500 * recentSeconds / recentStrokes.sumOf { it.lengthM } else null,
                averagePaceSeconds = plan.getAveragePaceSeconds(totals),
                spm = if (hasRates) 60 * recentStrokes.size / recentSeconds else null,
                hr = heartRateEvent?.takeIf { timeMs - it.timeMs <= HEART_RATE_TIMEOUT_MS }?.hr,
                activeKcal = activeKcal,
                segment = plan.getSegmentStats(totals),
            )
        }

    fun applyEvent(event: WatchEvent) {
        advanceTo(event.timeMs.toDouble())
        when (event.type) {
            EventType.STROKE -> toStroke(event)?.let(::applyStroke)
            EventType.HEART_RATE -> heartRateEvent = event
            EventType.ENERGY -> activeKcal = event.activeKcal
            EventType.PAUSE -> applyTrigger(SessionTrigger.PAUSE)
            EventType.RESUME -> applyTrigger(SessionTrigger.RESUME)
            EventType.STOP -> applyTrigger(SessionTrigger.STOP)
        }
    }

    /** [targetMs] is the time since Start. An earlier time than the current one is ignored. */
    fun advanceTo(targetMs: Double) {
        while (state == SessionState.RUNNING && timeMs < targetMs) {
            val canAutoPause = header.autoPause && plan.segment?.kind != SegmentKind.REST
            val pauseAtMs = if (canAutoPause) activityAtMs + STROKE_TIMEOUT_MS else NEVER_MS
            val remainingMs = round(plan.getRemainingAmount(GoalUnit.SECONDS, totals) * 1000)
            val segmentEndMs = if (isAwaitingFirstStroke) NEVER_MS else timeMs + remainingMs
            val nextMs = minOf(targetMs, pauseAtMs, segmentEndMs, timeMs + MAX_MOVING_MS - movingMs)
            if (!isAwaitingFirstStroke) movingMs += nextMs - timeMs
            timeMs = nextMs

            if (timeMs == segmentEndMs) {
                plan.completeSegment(totals)
                activityAtMs = timeMs
            } else if (timeMs == pauseAtMs) {
                applyTrigger(SessionTrigger.STROKE_TIMEOUT)
            }
            if (plan.isComplete || movingMs == MAX_MOVING_MS) applyTrigger(SessionTrigger.STOP)
        }
        timeMs = max(timeMs, targetMs)
    }

    private fun toStroke(event: WatchEvent): Stroke? {
        if (event.lengthM == null || event.durationMs == null) return null
        val hasPeriod = event.normalizedPeakAcceleration != null
        return Stroke(event.timeMs.toDouble(), event.lengthM, event.durationMs.toDouble(), hasPeriod)
    }

    private fun applyTrigger(trigger: SessionTrigger) {
        val nextState = state.getNextState(trigger)
        if (nextState == state) return
        state = nextState
        stateChangedAtMs = timeMs
        activityAtMs = timeMs
    }

    /** A stroke is detected late, so the clock that it starts is backdated by its duration. */
    private fun startClock(stroke: Stroke) {
        timeMs = max(stateChangedAtMs, stroke.timeMs - stroke.durationMs)
        activityAtMs = timeMs
        isAwaitingFirstStroke = false
        applyTrigger(SessionTrigger.STROKE)
        advanceTo(stroke.timeMs)
    }

    /** Ends the distance and calorie segments whose goals lie between [strokeStart] and now. */
    private fun completeReachedSegments(strokeStart: Totals) {
        val strokeEnd = totals
        var start = strokeStart
        var unit = plan.segment?.goal?.unit
        while (unit != null && unit != GoalUnit.SECONDS && plan.getRemainingAmount(unit, strokeEnd) == 0.0) {
            val fraction = plan.getRemainingAmount(unit, start) / (strokeEnd[unit] - start[unit])
            start = start.interpolateTo(strokeEnd, fraction)
            plan.completeSegment(start)
            unit = plan.segment?.goal?.unit
        }
        if (!plan.isComplete) return
        movingMs = round(start.seconds * 1000)
        distanceM = start.meters
        applyTrigger(SessionTrigger.STOP)
    }

    private fun applyStroke(stroke: Stroke) {
        if (state == SessionState.AUTO_PAUSED ||
            (state == SessionState.RUNNING && isAwaitingFirstStroke)
        ) {
            startClock(stroke)
        }
        if (state != SessionState.RUNNING) return

        val durationMs = min(stroke.durationMs, timeMs - stateChangedAtMs)
        val strokeStart = totals.copy(seconds = (movingMs - durationMs) / 1000)
        strokes += 1
        distanceM += stroke.lengthM
        workKcal += stroke.workKcal
        activityAtMs = timeMs
        recentStrokes = if (stroke.hasPeriod) (recentStrokes + stroke).takeLast(RATE_STROKE_COUNT) else emptyList()
        completeReachedSegments(strokeStart)
    }
}
