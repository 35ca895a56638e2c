package app.staka.watch.ui

import androidx.compose.foundation.layout.offset
import androidx.compose.runtime.Composable
import androidx.compose.ui.Modifier
import androidx.compose.ui.res.stringResource
import androidx.compose.ui.unit.dp
import androidx.wear.compose.material3.Text
import app.staka.watch.R
import app.staka.watch.core.ScreenKind
import app.staka.watch.core.WatchScreen
import app.staka.watch.ui.components.DistanceText
import app.staka.watch.ui.components.FixedPage
import app.staka.watch.ui.components.MetricText

/** The content moves with each update, against burn-in. */
private val OFFSETS = listOf(0.dp, 3.dp, 0.dp, (-3).dp)

/** The display may refresh only once a minute in ambient mode, so it has no current pace or rate. */
@Composable
fun AmbientScreen(screen: WatchScreen, updateCount: Int) {
    val stats = screen.stats
    val offset = OFFSETS[updateCount % OFFSETS.size]
    FixedPage(Modifier.offset(x = offset, y = offset)) {
        if (stats == null) {
            TodayTotal(screen.todayDistanceM, Palette.textMuted)
        } else {
            val statusTextId =
                if (screen.kind == ScreenKind.DONE) R.string.done_title else getStatusTextId(screen, stats)
            statusTextId?.let { Text(stringResource(it), color = Palette.textMuted, style = Typography.label) }
            DistanceText(stats.distanceM, screen.isEstimated, color = Palette.textMuted)
            MetricText(
                nameId = R.string.metric_time,
                value = formatInteger(stats.movingSeconds.toInt() / 60),
                unit = stringResource(R.string.unit_minutes),
                color = Palette.textMuted,
            )
            MetricText(
                nameId = R.string.metric_average_pace,
                value = formatPace(stats.averagePaceSeconds),
                unit = stringResource(R.string.unit_average),
                color = Palette.textMuted,
            )
        }
    }
}
