package app.staka.watch.platform

import android.Manifest
import android.content.Context
import android.content.pm.PackageManager
import android.health.connect.HealthPermissions
import android.os.Build
import androidx.core.app.NotificationManagerCompat

data class Permissions(val canReadHeartRate: Boolean, val canNotify: Boolean)

private val HEART_RATE_PERMISSION = if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.BAKLAVA) {
    HealthPermissions.READ_HEART_RATE
} else {
    Manifest.permission.BODY_SENSORS
}

/** Strokes are counted without any of them. */
fun listRuntimePermissions(): List<String> = buildList {
    add(HEART_RATE_PERMISSION)
    if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.TIRAMISU) add(Manifest.permission.POST_NOTIFICATIONS)
}

fun readPermissions(context: Context): Permissions = Permissions(
    canReadHeartRate = context.checkSelfPermission(HEART_RATE_PERMISSION) == PackageManager.PERMISSION_GRANTED,
    canNotify = NotificationManagerCompat.from(context).areNotificationsEnabled(),
)
