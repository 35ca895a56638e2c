package app.staka.watch

import android.os.Bundle
import androidx.activity.ComponentActivity
import androidx.activity.compose.setContent
import androidx.compose.runtime.getValue
import androidx.compose.runtime.mutableStateOf
import androidx.compose.runtime.setValue
import androidx.wear.ambient.AmbientLifecycleObserver
import app.staka.watch.ui.StakaApp

class MainActivity : ComponentActivity() {
    /** Null while the display is interactive. Otherwise the count of the system's updates, one a minute. */
    private var ambientUpdateCount by mutableStateOf<Int?>(null)

    private val ambientCallback = object : AmbientLifecycleObserver.AmbientLifecycleCallback {
        override fun onEnterAmbient(ambientDetails: AmbientLifecycleObserver.AmbientDetails) {
            ambientUpdateCount = 0
        }

        override fun onUpdateAmbient() {
            ambientUpdateCount = ambientUpdateCount?.plus(1)
        }

        override fun onExitAmbient() {
            ambientUpdateCount = null
        }
    }

    override fun onCreate(savedInstanceState: Bundle?) {
        super.onCreate(savedInstanceState)
        lifecycle.addObserver(AmbientLifecycleObserver(this, ambientCallback))
        setContent { StakaApp(watchModel, ambientUpdateCount) }
    }

    override fun onResume() {
        super.onResume()
        watchModel.setResumed(true)
    }

    override fun onPause() {
        watchModel.setResumed(false)
        super.onPause()
    }
}
