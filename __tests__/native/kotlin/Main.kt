package app.ebbline.test

import app.ebbline.core.matching.Matcher
import app.ebbline.core.state.Layer
import app.ebbline.core.strings
import com.google.gson.Gson
import com.google.gson.JsonObject
import com.google.gson.JsonParser

/** Jest's way in: each command answers a JSON array of objects on standard input with an array of results. */
fun main(args: Array<String>) {
    val command: (JsonObject) -> Any = when (args[0]) {
        "scenarios" -> ::runScenarios
        "match" -> ::match
        "widget" -> ::readWidget
        "check" -> ::queueCheck
        "dns" -> return serveDns(upstreamPort = args[1].toInt())
        else -> error("Unknown command ${args[0]}")
    }
    val inputs = JsonParser.parseReader(System.`in`.reader()).asJsonArray
    println(Gson().toJson(inputs.map { command(it.asJsonObject) }))
}

fun <T> expect(expected: T, actual: T) = check(expected == actual) { "Expected $expected but got $actual" }

/** Runs each public method of a class on an instance of its own. */
private fun runScenarios(input: JsonObject): Map<String, String> {
    val suite = Class.forName("app.ebbline.test.${input["suite"].asString}")
    return suite.methods.filter { it.declaringClass == suite && !it.isSynthetic }.associate { method ->
        val failure = runCatching { method.invoke(suite.getConstructor().newInstance()) }.exceptionOrNull()
        method.name to (failure?.let { (it.cause ?: it).stackTraceToString() } ?: "passed")
    }
}

private fun match(input: JsonObject): Map<String, Any> {
    val rules = input.getAsJsonObject("rules")
    val matcher = Matcher(builtIn, rules.strings("block"), rules.strings("allow"), rules["categoryOn"].asBoolean)
    return matcher.causeForUrl(input["url"].asString).let { mapOf("cause" to it.id, "blocked" to it.blocks) }
}

private fun readWidget(input: JsonObject): List<Int?> {
    val world = World().apply { write("streak" to input["streak"]) }
    return input.getAsJsonArray("readings").map {
        world.clock.now = it.asJsonObject["at"].asLong
        world.restarted().streakDays
    }
}

private fun queueCheck(input: JsonObject): Any = with(World()) {
    protection.queue.reportCheck(Layer.entries.first { it.id == input["layer"].asString })
    restarted().queue.items().single()
}
