package app.staka.watch.core

import kotlin.math.max

/** A position in a session, in every unit that a goal can have. */
internal data class Totals(val seconds: Double = 0.0, val meters: Double = 0.0, val kcal: Double = 0.0) {
    operator fun get(unit: GoalUnit): Double = when (unit) {
        GoalUnit.SECONDS -> seconds
        GoalUnit.METERS -> meters
        GoalUnit.KCAL -> kcal
    }

    fun interpolateTo(end: Totals, fraction: Double): Totals = Totals(
        seconds = seconds + (end.seconds - seconds) * fraction,
        meters = meters + (end.meters - meters) * fraction,
        kcal = kcal + (end.kcal - kcal) * fraction,
    )
}

internal class PlanProgress(private val plan: List<PlannedSegment>) {
    private var index = 0
    private var start = Totals()
    private var completedWork = Totals()

    /** Null in a free session and after the last segment. */
    val segment: PlannedSegment? get() = plan.getOrNull(index)
    val isComplete: Boolean get() = plan.isNotEmpty() && index == plan.size

    /** Infinity when the current segment has no goal in [unit]. */
    fun getRemainingAmount(unit: GoalUnit, totals: Totals): Double {
        val goal = segment?.goal?.takeIf { it.unit == unit } ?: return Double.POSITIVE_INFINITY
        return max(0.0, start[unit] + goal.amount - totals[unit])
    }

    /** Ends the current segment at [end], where the next one starts. */
    fun completeSegment(end: Totals) {
        completedWork = getWorkTotals(end)
        start = end
        index += 1
    }

    fun getAveragePaceSeconds(totals: Totals): Double? {
        val work = getWorkTotals(totals)
        return if (work.meters > 0) 500 * work.seconds / work.meters else null
    }

    fun getSegmentStats(totals: Totals): SegmentStats? =
        segment?.let { SegmentStats(index, plan.size, it, getRemainingAmount(it.goal.unit, totals)) }

    private fun getWorkTotals(totals: Totals): Totals {
        val end = if (segment?.kind == SegmentKind.REST) start else totals
        return Totals(
            seconds = completedWork.seconds + end.seconds - start.seconds,
            meters = completedWork.meters + end.meters - start.meters,
        )
    }
}
