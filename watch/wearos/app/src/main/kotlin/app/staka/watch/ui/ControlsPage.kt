package app.staka.watch.ui

import androidx.compose.runtime.Composable
import androidx.compose.ui.res.stringResource
import app.staka.watch.R
import app.staka.watch.UiState
import app.staka.watch.core.Command
import app.staka.watch.core.LiveStats
import app.staka.watch.core.SessionState
import app.staka.watch.ui.components.ButtonVariant
import app.staka.watch.ui.components.CapsuleButton
import app.staka.watch.ui.components.MetricText
import app.staka.watch.ui.components.NoticeList
import app.staka.watch.ui.components.ScrollingPage
import app.staka.watch.ui.components.StatusLine

@Composable
fun ControlsPage(state: UiState, stats: LiveStats, onCommand: (Command) -> Unit) {
    val isPaused = stats.state == SessionState.PAUSED
    ScrollingPage {
        item {
            val color = if (isPaused) Palette.warning else Palette.textPrimary
            val time = formatDuration(stats.movingSeconds)
            MetricText(R.string.metric_time, time, unit = "", style = Typography.numberSmall, color = color)
        }
        item {
            CapsuleButton(
                titleId = if (isPaused) R.string.controls_resume else R.string.controls_pause,
                iconId = if (isPaused) R.drawable.ic_play else R.drawable.ic_pause,
                variant = ButtonVariant.PRIMARY,
                onClick = { onCommand(if (isPaused) Command.RESUME else Command.PAUSE) },
            )
        }
        item {
            CapsuleButton(R.string.controls_stop, R.drawable.ic_stop, ButtonVariant.OUTLINE) { onCommand(Command.STOP) }
        }
        if (state.notices.isNotEmpty()) item { NoticeList(state.notices) }
        if (!state.screen.isPhoneConnected) {
            val textId =
                if (state.screen.isEstimated) R.string.controls_recording_alone else R.string.controls_mirror_lost
            item { StatusLine(stringResource(textId), R.drawable.ic_phone) }
        }
    }
}
