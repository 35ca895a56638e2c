package app.staka.watch.ui

import androidx.activity.compose.rememberLauncherForActivityResult
import androidx.activity.result.contract.ActivityResultContracts
import androidx.compose.runtime.Composable
import androidx.compose.runtime.LaunchedEffect
import androidx.compose.runtime.collectAsState
import androidx.compose.runtime.getValue
import androidx.compose.runtime.mutableStateOf
import androidx.compose.runtime.saveable.rememberSaveable
import androidx.compose.runtime.setValue
import androidx.wear.compose.material3.AppScaffold
import androidx.wear.compose.material3.MaterialTheme
import app.staka.watch.WatchModel
import app.staka.watch.core.ScreenKind
import app.staka.watch.platform.listRuntimePermissions

/** [ambientUpdateCount] is null while the display is interactive. */
@Composable
fun StakaApp(model: WatchModel, ambientUpdateCount: Int?) {
    val state by model.uiState.collectAsState()
    val stats = state.screen.stats
    PermissionRequest()
    MaterialTheme {
        AppScaffold {
            when {
                ambientUpdateCount != null -> AmbientScreen(state.screen, ambientUpdateCount)
                stats == null -> StartScreen(state, model::pressStart)
                state.screen.kind == ScreenKind.DONE -> DoneScreen(state, stats, model::pressDismiss)
                else -> LiveScreen(state, stats, model::pressCommand)
            }
        }
    }
}

/** Asks once per launch. The system displays nothing for a permission that is granted or refused for good. */
@Composable
private fun PermissionRequest() {
    // The model reads the result when the activity resumes.
    val launcher = rememberLauncherForActivityResult(ActivityResultContracts.RequestMultiplePermissions()) {}
    var hasRequested by rememberSaveable { mutableStateOf(false) }
    LaunchedEffect(Unit) {
        if (!hasRequested) launcher.launch(listRuntimePermissions().toTypedArray())
        hasRequested = true
    }
}
