package app.staka.watch.ui

import androidx.activity.compose.BackHandler
import androidx.annotation.StringRes
import androidx.compose.foundation.layout.Column
import androidx.compose.runtime.Composable
import androidx.compose.ui.Alignment
import androidx.compose.ui.Modifier
import androidx.compose.ui.res.stringResource
import androidx.compose.ui.semantics.heading
import androidx.compose.ui.semantics.semantics
import androidx.wear.compose.material3.Text
import app.staka.watch.R
import app.staka.watch.UiState
import app.staka.watch.core.LiveStats
import app.staka.watch.core.SyncState
import app.staka.watch.ui.components.ButtonVariant
import app.staka.watch.ui.components.CapsuleButton
import app.staka.watch.ui.components.DistanceText
import app.staka.watch.ui.components.MetricText
import app.staka.watch.ui.components.NoticeList
import app.staka.watch.ui.components.ScrollingPage
import app.staka.watch.ui.components.StatusLine

@Composable
fun DoneScreen(state: UiState, stats: LiveStats, onDismiss: () -> Unit) {
    BackHandler(onBack = onDismiss)
    ScrollingPage {
        item {
            Text(
                text = stringResource(R.string.done_title).uppercase(),
                modifier = Modifier.semantics { heading() },
                color = Palette.textPrimary,
                style = Typography.heading,
            )
        }
        item {
            Column(horizontalAlignment = Alignment.CenterHorizontally) {
                DistanceText(stats.distanceM, state.screen.isEstimated)
                TotalText(R.string.metric_time, formatDuration(stats.movingSeconds), R.string.unit_time)
                TotalText(R.string.metric_average_pace, formatPace(stats.averagePaceSeconds), R.string.unit_pace)
                TotalText(R.string.metric_strokes, formatInteger(stats.strokes), R.string.unit_strokes)
            }
        }
        item { SyncLine(state.screen.syncState) }
        if (state.notices.isNotEmpty()) item { NoticeList(state.notices) }
        item { CapsuleButton(R.string.done_close, R.drawable.ic_check, ButtonVariant.PRIMARY, onClick = onDismiss) }
    }
}

@Composable
private fun TotalText(@StringRes nameId: Int, value: String, @StringRes unitId: Int) {
    MetricText(nameId, value, stringResource(unitId), style = Typography.numberSmall)
}

@Composable
private fun SyncLine(syncState: SyncState?) {
    when (syncState) {
        SyncState.SYNCED -> StatusLine(stringResource(R.string.done_synced), R.drawable.ic_check, Palette.success)
        SyncState.PENDING -> StatusLine(stringResource(R.string.done_pending), R.drawable.ic_clock)
        SyncState.TOO_SHORT -> StatusLine(stringResource(R.string.done_too_short), R.drawable.ic_alert, Palette.warning)
        null -> StatusLine(stringResource(R.string.done_on_phone), R.drawable.ic_phone)
    }
}
