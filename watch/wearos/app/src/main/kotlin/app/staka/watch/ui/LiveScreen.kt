package app.staka.watch.ui

import androidx.compose.runtime.Composable
import androidx.compose.runtime.LaunchedEffect
import androidx.wear.compose.foundation.pager.HorizontalPager
import androidx.wear.compose.foundation.pager.rememberPagerState
import androidx.wear.compose.material3.AnimatedPage
import androidx.wear.compose.material3.HorizontalPagerScaffold
import androidx.wear.compose.material3.ScreenScaffold
import app.staka.watch.UiState
import app.staka.watch.core.Command
import app.staka.watch.core.LiveStats
import app.staka.watch.core.SessionState

private const val CONTROLS_PAGE_INDEX = 0
private const val METRICS_PAGE_INDEX = 1
private const val PAGE_COUNT = 2

/** The metrics, with the controls one swipe to their left. */
@Composable
fun LiveScreen(state: UiState, stats: LiveStats, onCommand: (Command) -> Unit) {
    val preferredPageIndex = if (stats.state == SessionState.PAUSED) CONTROLS_PAGE_INDEX else METRICS_PAGE_INDEX
    val pagerState = rememberPagerState(initialPage = preferredPageIndex) { PAGE_COUNT }
    LaunchedEffect(preferredPageIndex) { pagerState.animateScrollToPage(preferredPageIndex) }
    HorizontalPagerScaffold(pagerState = pagerState) {
        HorizontalPager(state = pagerState) { pageIndex ->
            AnimatedPage(pageIndex = pageIndex, pagerState = pagerState) {
                if (pageIndex == CONTROLS_PAGE_INDEX) {
                    ControlsPage(state, stats, onCommand)
                } else {
                    ScreenScaffold { MetricsPage(state, stats) }
                }
            }
        }
    }
}
