package app.staka.watch.ui.components

import androidx.annotation.DrawableRes
import androidx.compose.foundation.layout.Arrangement
import androidx.compose.foundation.layout.Row
import androidx.compose.foundation.layout.padding
import androidx.compose.foundation.layout.size
import androidx.compose.runtime.Composable
import androidx.compose.ui.Alignment
import androidx.compose.ui.Modifier
import androidx.compose.ui.graphics.Color
import androidx.compose.ui.res.painterResource
import androidx.compose.ui.unit.dp
import androidx.wear.compose.material3.Icon
import androidx.wear.compose.material3.Text
import app.staka.watch.ui.Palette
import app.staka.watch.ui.Spacing
import app.staka.watch.ui.Typography

/** An icon and a sentence, which wraps. */
@Composable
fun StatusLine(text: String, @DrawableRes iconId: Int, color: Color = Palette.textMuted) {
    Row(
        modifier = Modifier.padding(Spacing.small),
        horizontalArrangement = Arrangement.spacedBy(Spacing.medium),
        verticalAlignment = Alignment.CenterVertically,
    ) {
        Icon(painterResource(iconId), contentDescription = null, modifier = Modifier.size(14.dp), tint = color)
        Text(text, color = color, style = Typography.small)
    }
}
