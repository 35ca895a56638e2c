package app.staka.watch.core

import com.google.gson.JsonElement
import com.google.gson.JsonParser
import org.junit.Assert.assertEquals
import org.junit.Assert.assertTrue
import org.junit.Test
import java.io.File

private const val TOLERANCE = 0.001

class VectorTest {
    @Test
    fun controllerMatchesEveryVector() {
        val files = File(System.getProperty("vectorDirectory")).listFiles().orEmpty()
        assertTrue(files.isNotEmpty())
        files.forEach(::assertVector)
    }

    private fun assertVector(file: File) {
        val harness = WatchHarness()
        file.readLines().forEachIndexed { index, line ->
            val step = JsonParser.parseString(line).asJsonObject
            harness.runAction(step["action"].asJsonObject)
            assertJson("${file.name}:${index + 1} expected", step["expected"], takeResult(harness))
        }
    }

    private fun takeResult(harness: WatchHarness): JsonElement {
        val outputs = harness.platform.takeOutputs()
        val result =
            mapOf(
                "screen" to harness.controller.getScreen(),
                "messageCount" to outputs.messages.size,
                "lastMessage" to outputs.messages.lastOrNull()?.let(JsonParser::parseString),
                "transfers" to outputs.transfers.map(JsonParser::parseString),
                "haptics" to outputs.haptics,
                "workoutStates" to outputs.workoutStates,
                "fileNames" to harness.platform.listFileNames(),
            )
        return JsonParser.parseString(encodeJson(result))
    }

    private fun assertJson(path: String, expected: JsonElement, actual: JsonElement) {
        if (expected.isJsonObject) {
            assertEquals(path, expected.asJsonObject.keySet(), actual.asJsonObject.keySet())
            expected.asJsonObject.entrySet().forEach { (key, value) ->
                assertJson("$path.$key", value, actual.asJsonObject[key])
            }
        } else if (expected.isJsonArray) {
            assertEquals(path, expected.asJsonArray.size(), actual.asJsonArray.size())
            expected.asJsonArray.forEachIndexed { index, value ->
                assertJson("$path[$index]", value, actual.asJsonArray[index])
            }
        } else if (expected.asJsonPrimitive.isNumber) {
            assertEquals(path, expected.asDouble, actual.asDouble, TOLERANCE)
        } else {
            assertEquals(path, expected, actual)
        }
    }
}
