package app.staka.watch.ui.components

import androidx.annotation.StringRes
import androidx.compose.foundation.text.BasicText
import androidx.compose.foundation.text.TextAutoSize
import androidx.compose.runtime.Composable
import androidx.compose.ui.Modifier
import androidx.compose.ui.graphics.Color
import androidx.compose.ui.res.stringResource
import androidx.compose.ui.semantics.clearAndSetSemantics
import androidx.compose.ui.semantics.contentDescription
import androidx.compose.ui.text.TextStyle
import androidx.compose.ui.text.buildAnnotatedString
import androidx.compose.ui.text.withStyle
import androidx.compose.ui.unit.em
import androidx.compose.ui.unit.sp
import app.staka.watch.R
import app.staka.watch.ui.MISSING_VALUE
import app.staka.watch.ui.Palette
import app.staka.watch.ui.Typography
import app.staka.watch.ui.formatMeters

private val MIN_FONT_SIZE = 10.sp

/** A number and its unit on one line, which shrinks to the available space. Only TalkBack reads [nameId]. */
@Composable
fun MetricText(
    @StringRes nameId: Int,
    value: String,
    unit: String,
    modifier: Modifier = Modifier,
    style: TextStyle = Typography.numberMedium,
    color: Color = Palette.textPrimary,
) {
    val name = stringResource(nameId)
    val description = if (value == MISSING_VALUE) {
        stringResource(R.string.metric_missing, name)
    } else {
        stringResource(R.string.metric_description, name, value, unit)
    }
    // A size in em shrinks together with the number.
    val unitSize = (Typography.small.fontSize.value / style.fontSize.value).em
    val unitStyle = Typography.small.toSpanStyle().copy(color = Palette.textMuted, fontSize = unitSize)
    BasicText(
        text = buildAnnotatedString {
            append(value)
            withStyle(unitStyle) { append(" $unit") }
        },
        modifier = modifier.clearAndSetSemantics { contentDescription = description },
        style = style.copy(color = color),
        softWrap = false,
        maxLines = 1,
        autoSize = TextAutoSize.StepBased(minFontSize = MIN_FONT_SIZE, maxFontSize = style.fontSize),
    )
}

@Composable
fun DistanceText(
    distanceM: Double,
    isEstimated: Boolean,
    modifier: Modifier = Modifier,
    color: Color = Palette.textPrimary,
) {
    val value = formatMeters(distanceM, isEstimated)
    val unit = stringResource(R.string.unit_meters)
    MetricText(R.string.metric_distance, value, unit, modifier, Typography.numberLarge, color)
}
