package app.staka.watch.ui

import androidx.annotation.StringRes
import androidx.compose.foundation.background
import androidx.compose.foundation.layout.Arrangement
import androidx.compose.foundation.layout.Box
import androidx.compose.foundation.layout.Column
import androidx.compose.foundation.layout.Row
import androidx.compose.foundation.layout.fillMaxHeight
import androidx.compose.foundation.layout.fillMaxWidth
import androidx.compose.foundation.layout.height
import androidx.compose.foundation.layout.size
import androidx.compose.foundation.shape.CircleShape
import androidx.compose.foundation.text.BasicText
import androidx.compose.foundation.text.TextAutoSize
import androidx.compose.runtime.Composable
import androidx.compose.ui.Alignment
import androidx.compose.ui.Modifier
import androidx.compose.ui.draw.clip
import androidx.compose.ui.graphics.Color
import androidx.compose.ui.res.painterResource
import androidx.compose.ui.res.stringResource
import androidx.compose.ui.text.TextStyle
import androidx.compose.ui.unit.dp
import androidx.compose.ui.unit.sp
import androidx.wear.compose.material3.Icon
import app.staka.watch.R
import app.staka.watch.core.GoalUnit
import app.staka.watch.core.LiveStats
import kotlin.math.ceil

/** The width of a round screen near its top, relative to the page. */
private const val WIDTH_FRACTION = 0.85f

/** The status, the segment or the time, above a progress bar. */
@Composable
fun LiveHeader(stats: LiveStats, @StringRes statusTextId: Int?, hasNotices: Boolean) {
    Column(Modifier.fillMaxWidth(WIDTH_FRACTION), horizontalAlignment = Alignment.CenterHorizontally) {
        Row(
            modifier = Modifier.height(24.dp),
            horizontalArrangement = Arrangement.spacedBy(Spacing.small),
            verticalAlignment = Alignment.CenterVertically,
        ) {
            if (hasNotices) {
                val description = stringResource(R.string.live_has_notices)
                Icon(painterResource(R.drawable.ic_alert), description, Modifier.size(12.dp), Palette.warning)
            }
            if (statusTextId != null) {
                HeaderText(stringResource(statusTextId), Typography.label, Palette.warning)
            } else {
                HeaderText(getProgressText(stats), Typography.numberSmall, Palette.textPrimary)
            }
        }
        Box(Modifier.fillMaxWidth().height(4.dp).clip(CircleShape).background(Palette.track)) {
            val color = if (stats.isResting) Palette.success else Palette.accent
            Box(Modifier.fillMaxWidth(getProgress(stats)).fillMaxHeight().background(color))
        }
    }
}

@Composable
private fun HeaderText(text: String, style: TextStyle, color: Color) {
    BasicText(
        text = text,
        style = style.copy(color = color),
        softWrap = false,
        maxLines = 1,
        autoSize = TextAutoSize.StepBased(minFontSize = 9.sp, maxFontSize = style.fontSize),
    )
}

@Composable
private fun getProgressText(stats: LiveStats): String {
    val segment = stats.segment ?: return formatDuration(stats.movingSeconds)
    val amount = ceil(segment.remainingAmount)
    val remainingText = when (segment.plan.goal.unit) {
        GoalUnit.METERS -> stringResource(R.string.live_meters, formatInteger(amount))
        GoalUnit.KCAL -> stringResource(R.string.live_kcal, formatInteger(amount))
        GoalUnit.SECONDS -> formatDuration(amount)
    }
    if (segment.count == 1) return stringResource(R.string.live_to_go, remainingText)
    val textId = if (stats.isResting) R.string.live_rest else R.string.live_work
    return stringResource(textId, segment.index + 1, segment.count, remainingText)
}
