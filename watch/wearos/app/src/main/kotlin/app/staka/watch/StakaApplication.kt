package app.staka.watch

import android.app.Application
import android.content.Context

class StakaApplication : Application() {
    lateinit var model: WatchModel
        private set

    override fun onCreate() {
        super.onCreate()
        model = WatchModel(this)
    }
}

val Context.watchModel: WatchModel get() = (applicationContext as StakaApplication).model
