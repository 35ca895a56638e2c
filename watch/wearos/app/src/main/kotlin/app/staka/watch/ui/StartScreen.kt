package app.staka.watch.ui

import androidx.compose.foundation.layout.Arrangement
import androidx.compose.foundation.layout.Column
import androidx.compose.foundation.layout.Row
import androidx.compose.foundation.layout.size
import androidx.compose.runtime.Composable
import androidx.compose.ui.Alignment
import androidx.compose.ui.Modifier
import androidx.compose.ui.graphics.Color
import androidx.compose.ui.res.painterResource
import androidx.compose.ui.res.pluralStringResource
import androidx.compose.ui.res.stringResource
import androidx.compose.ui.semantics.semantics
import androidx.compose.ui.unit.dp
import androidx.wear.compose.material3.Icon
import androidx.wear.compose.material3.Text
import app.staka.watch.R
import app.staka.watch.UiState
import app.staka.watch.core.ScreenKind
import app.staka.watch.ui.components.ButtonVariant
import app.staka.watch.ui.components.CapsuleButton
import app.staka.watch.ui.components.DistanceText
import app.staka.watch.ui.components.NoticeList
import app.staka.watch.ui.components.ScrollingPage
import app.staka.watch.ui.components.StatusLine

@Composable
fun StartScreen(state: UiState, onStart: () -> Unit) {
    val screen = state.screen
    val isStarting = screen.kind == ScreenKind.STARTING
    ScrollingPage {
        item { Wordmark() }
        item { TodayTotal(screen.todayDistanceM) }
        item {
            CapsuleButton(
                titleId = if (isStarting) R.string.start_starting else R.string.start_start,
                iconId = if (isStarting) R.drawable.ic_phone else R.drawable.ic_play,
                variant = ButtonVariant.ACCENT,
                isEnabled = !isStarting,
                onClick = onStart,
            )
        }
        if (state.notices.isNotEmpty()) item { NoticeList(state.notices) }
        if (screen.pendingCount > 0) {
            item {
                val text = pluralStringResource(R.plurals.start_pending, screen.pendingCount, screen.pendingCount)
                StatusLine(text, R.drawable.ic_clock)
            }
        }
    }
}

@Composable
fun TodayTotal(distanceM: Double, color: Color = Palette.textPrimary) {
    Column(Modifier.semantics(mergeDescendants = true) {}, horizontalAlignment = Alignment.CenterHorizontally) {
        Text(stringResource(R.string.start_today).uppercase(), color = Palette.textMuted, style = Typography.label)
        DistanceText(distanceM, isEstimated = false, color = color)
    }
}

@Composable
private fun Wordmark() {
    Row(horizontalArrangement = Arrangement.spacedBy(Spacing.small), verticalAlignment = Alignment.CenterVertically) {
        Icon(
            painter = painterResource(R.drawable.ic_logo),
            contentDescription = null,
            modifier = Modifier.size(16.dp),
            tint = Palette.accent,
        )
        Text(stringResource(R.string.app_name).uppercase(), color = Palette.textPrimary, style = Typography.heading)
    }
}
