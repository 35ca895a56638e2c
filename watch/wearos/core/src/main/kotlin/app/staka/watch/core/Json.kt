package app.staka.watch.core

import com.google.gson.GsonBuilder
import com.google.gson.JsonElement
import com.google.gson.JsonObject
import com.google.gson.JsonParser
import com.google.gson.JsonPrimitive
import com.google.gson.JsonSerializer

private val WORD_START_PATTERN = Regex("_(.)")

/** `AUTO_PAUSED` is `autoPaused` in JSON. */
internal val Enum<*>.jsonName: String
    get() = name.lowercase().replace(WORD_START_PATTERN) { it.groupValues[1].uppercase() }

private val gson =
    GsonBuilder()
        .registerTypeHierarchyAdapter(
            Enum::class.java,
            JsonSerializer<Enum<*>> { value, _, _ ->
                JsonPrimitive(value.jsonName)
            },
        )
        .create()

internal fun encodeJson(value: Any): String = gson.toJson(value)

/**
 * Returns null when [text] is not a JSON object or [read] throws. Gson's own decoding is not used,
 * because it leaves null in a non-null property whose field is missing.
 */
internal fun <Value> decodeJson(text: String, read: JsonObject.() -> Value): Value? =
    runCatching { JsonParser.parseString(text).asJsonObject.read() }.getOrNull()

/** Returns null for an absent field too. */
internal fun JsonObject.getOptional(key: String): JsonElement? = get(key)?.takeUnless { it.isJsonNull }

internal inline fun <reified Value : Enum<Value>> JsonObject.getEnum(key: String): Value =
    enumValues<Value>().first { it.jsonName == get(key).asString }
