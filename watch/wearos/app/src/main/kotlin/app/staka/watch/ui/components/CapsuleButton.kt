package app.staka.watch.ui.components

import androidx.annotation.DrawableRes
import androidx.annotation.StringRes
import androidx.compose.foundation.BorderStroke
import androidx.compose.foundation.layout.Arrangement
import androidx.compose.foundation.layout.Row
import androidx.compose.foundation.layout.fillMaxWidth
import androidx.compose.foundation.layout.size
import androidx.compose.foundation.shape.CircleShape
import androidx.compose.runtime.Composable
import androidx.compose.ui.Alignment
import androidx.compose.ui.Modifier
import androidx.compose.ui.graphics.Color
import androidx.compose.ui.res.painterResource
import androidx.compose.ui.res.stringResource
import androidx.compose.ui.unit.dp
import androidx.wear.compose.material3.Button
import androidx.wear.compose.material3.ButtonDefaults
import androidx.wear.compose.material3.Icon
import androidx.wear.compose.material3.Text
import app.staka.watch.ui.Palette
import app.staka.watch.ui.Spacing
import app.staka.watch.ui.Typography

enum class ButtonVariant(val textColor: Color, val fillColor: Color) {
    ACCENT(Palette.textOnAccent, Palette.accent),
    PRIMARY(Palette.textInverse, Palette.textPrimary),
    OUTLINE(Palette.textPrimary, Color.Transparent),
}

@Composable
fun CapsuleButton(
    @StringRes titleId: Int,
    @DrawableRes iconId: Int,
    variant: ButtonVariant,
    isEnabled: Boolean = true,
    onClick: () -> Unit,
) {
    Button(
        onClick = onClick,
        modifier = Modifier.fillMaxWidth(),
        enabled = isEnabled,
        shape = CircleShape,
        colors = ButtonDefaults.buttonColors(containerColor = variant.fillColor, contentColor = variant.textColor),
        border = if (variant == ButtonVariant.OUTLINE) BorderStroke(1.dp, Palette.controlBorder) else null,
    ) {
        Row(
            modifier = Modifier.fillMaxWidth().align(Alignment.CenterVertically),
            horizontalArrangement = Arrangement.spacedBy(Spacing.medium, Alignment.CenterHorizontally),
            verticalAlignment = Alignment.CenterVertically,
        ) {
            Icon(painterResource(iconId), contentDescription = null, modifier = Modifier.size(16.dp))
            Text(stringResource(titleId), style = Typography.button)
        }
    }
}
