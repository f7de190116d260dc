package app.ebbline.test

import app.ebbline.core.Protection
import app.ebbline.core.matching.BuiltInList
import app.ebbline.core.state.Clock
import app.ebbline.core.state.KeyValueStore
import com.google.gson.Gson
import com.google.gson.JsonParser
import java.io.File
import java.time.Instant
import java.util.concurrent.ConcurrentHashMap

const val MINUTE = 60_000L
const val HOUR = 60 * MINUTE
const val DAY = 24 * HOUR

/** It blocks adult.example, allows help.adult.example, and its Pro ends on 1 July 2026. */
val sampleSnapshot = File("__tests__/fixtures/formats/snapshot-v1.json").readText()

val builtIn = lazy {
    val folder = System.getProperty("blockList")
    BuiltInList(File(folder, "index.bin").readBytes(), File(folder, "rules.json").readText())
}

fun instant(text: String) = Instant.parse(text).toEpochMilli()

class ManualClock : Clock {
    override var now = instant("2026-06-07T08:00:00Z")
    override var elapsed = 0L

    fun pass(milliseconds: Long) {
        now += milliseconds
        elapsed += milliseconds
    }
}

class MemoryFile : KeyValueStore {
    val values = ConcurrentHashMap<String, String>()
    var diskFull = false

    override fun read(key: String) = values[key]

    override fun write(key: String, value: String?): Boolean {
        if (diskFull) return false
        if (value == null) values.remove(key) else values[key] = value
        return true
    }

    override fun clear() = true.also { values.clear() }
}

/** A phone to which the app has handed the sample snapshot. */
open class World {
    val clock = ManualClock()
    val snapshotFile = MemoryFile()
    val stateFile = MemoryFile()
    val protection = restarted().apply { writeSnapshot(sampleSnapshot) }

    /** What a new process makes of the files. */
    fun restarted() = Protection(snapshotFile, stateFile, builtIn, clock)

    fun write(vararg changes: Pair<String, Any?>) {
        val snapshot = JsonParser.parseString(sampleSnapshot).asJsonObject
        changes.forEach { (key, value) -> snapshot.add(key, Gson().toJsonTree(value)) }
        protection.writeSnapshot(snapshot.toString())
    }
}
