package app.staka.watch.ui.components

import android.content.Intent
import android.net.Uri
import android.provider.Settings
import androidx.compose.foundation.layout.Column
import androidx.compose.runtime.Composable
import androidx.compose.ui.Alignment
import androidx.compose.ui.platform.LocalContext
import androidx.compose.ui.res.stringResource
import app.staka.watch.Notice
import app.staka.watch.R
import app.staka.watch.ui.Palette

@Composable
fun NoticeList(notices: List<Notice>) {
    val context = LocalContext.current
    Column(horizontalAlignment = Alignment.CenterHorizontally) {
        notices.forEach { StatusLine(stringResource(it.textId), R.drawable.ic_alert, Palette.warning) }
        if (notices.any { it.isFixedInSettings }) {
            CapsuleButton(R.string.notice_open_settings, R.drawable.ic_sliders, ButtonVariant.OUTLINE) {
                val appUri = Uri.fromParts("package", context.packageName, null)
                context.startActivity(Intent(Settings.ACTION_APPLICATION_DETAILS_SETTINGS, appUri))
            }
        }
    }
}
