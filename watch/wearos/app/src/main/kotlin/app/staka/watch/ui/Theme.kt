package app.staka.watch.ui

import androidx.compose.ui.graphics.Color
import androidx.compose.ui.text.TextStyle
import androidx.compose.ui.text.font.Font
import androidx.compose.ui.text.font.FontFamily
import androidx.compose.ui.text.font.FontWeight
import androidx.compose.ui.unit.TextUnit
import androidx.compose.ui.unit.dp
import androidx.compose.ui.unit.sp
import app.staka.watch.R

/** The dark palette of LOOK.md, on the watch's black background. */
object Palette {
    val textPrimary = Color(0xFFF1F3F5)
    val textMuted = Color(0xFFB7BEC7)
    val textInverse = Color(0xFF14181D)
    val accent = Color(0xFFFF6A33)
    val accentText = Color(0xFFFF8F62)
    val textOnAccent = Color(0xFF1A0B04)
    val warning = Color(0xFFF2C14E)
    val success = Color(0xFF4CC38A)
    val strokeRate = Color(0xFF5EB8F0)
    val heartRate = Color(0xFFFF8099)
    val track = textPrimary.copy(alpha = 0.2f)
    val controlBorder = textPrimary.copy(alpha = 0.36f)
}

object Typography {
    val heading = createTextStyle(R.font.oswald_semibold, FontWeight.SemiBold, 17.sp)
    val button = createTextStyle(R.font.archivo_semibold, FontWeight.SemiBold, 16.sp)
    val label = createTextStyle(R.font.archivo_semibold, FontWeight.SemiBold, 13.sp)
    val small = createTextStyle(R.font.archivo_regular, FontWeight.Normal, 13.sp)
    val numberSmall = createTextStyle(R.font.ibm_plex_mono_medium, FontWeight.Medium, 17.sp)
    val numberMedium = createTextStyle(R.font.ibm_plex_mono_medium, FontWeight.Medium, 26.sp)
    val numberLarge = createTextStyle(R.font.ibm_plex_mono_medium, FontWeight.Medium, 32.sp)
}

object Spacing {
    val small = 4.dp
    val medium = 8.dp

    /** Keeps content inside the smallest round screen, 192 dp, and below the system's time. */
    val screenHorizontal = 20.dp
    val screenVertical = 28.dp
}

private fun createTextStyle(fontId: Int, weight: FontWeight, size: TextUnit) =
    TextStyle(fontFamily = FontFamily(Font(fontId, weight)), fontWeight = weight, fontSize = size)
