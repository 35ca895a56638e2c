package app.staka.watch.ui

import androidx.annotation.StringRes
import androidx.compose.foundation.layout.Arrangement
import androidx.compose.foundation.layout.Row
import androidx.compose.foundation.layout.padding
import androidx.compose.runtime.Composable
import androidx.compose.ui.Modifier
import androidx.compose.ui.res.stringResource
import app.staka.watch.R
import app.staka.watch.UiState
import app.staka.watch.core.LiveStats
import app.staka.watch.ui.components.DistanceText
import app.staka.watch.ui.components.FixedPage
import app.staka.watch.ui.components.MetricText

@Composable
fun MetricsPage(state: UiState, stats: LiveStats) {
    val plan = stats.segment?.plan
    FixedPage {
        // Each row gets a share of the height, so large text shrinks and never leaves the screen.
        LiveHeader(stats, getStatusTextId(state.screen, stats), hasNotices = state.notices.isNotEmpty())
        DistanceText(stats.distanceM, state.screen.isEstimated, Modifier.weight(4f, fill = false), Palette.accentText)
        MetricText(
            nameId = R.string.metric_pace,
            value = formatPace(stats.paceSeconds),
            unit = getUnitOrTarget(R.string.unit_pace, plan?.targetPaceSeconds?.let(::formatPace)),
            modifier = Modifier.weight(3f, fill = false),
        )
        Row(
            modifier = Modifier.weight(3f, fill = false).padding(horizontal = Spacing.small),
            horizontalArrangement = Arrangement.spacedBy(Spacing.medium),
        ) {
            MetricText(
                nameId = R.string.metric_heart_rate,
                value = formatInteger(stats.hr),
                unit = stringResource(R.string.unit_bpm),
                modifier = Modifier.weight(1f, fill = false).alignByBaseline(),
                color = Palette.heartRate,
            )
            MetricText(
                nameId = R.string.metric_stroke_rate,
                value = formatInteger(stats.spm),
                unit = getUnitOrTarget(R.string.unit_spm, plan?.targetSpm?.let(::formatInteger)),
                modifier = Modifier.weight(1f, fill = false).alignByBaseline(),
                color = Palette.strokeRate,
            )
        }
    }
}

@Composable
private fun getUnitOrTarget(@StringRes unitId: Int, target: String?): String =
    if (target == null) stringResource(unitId) else stringResource(R.string.unit_target, target)
