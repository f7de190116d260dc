package app.ebbline.test

import app.ebbline.core.matching.Cause
import app.ebbline.core.state.Layer
import app.ebbline.core.state.LayerState

class StateScenarios : World() {
    fun `the stored sample of a snapshot works after a restart`() = with(restarted()) {
        expect(Cause.USER_BLOCK, matcher.causeFor("adult.example"))
        expect(Cause.USER_ALLOW, matcher.causeFor("help.adult.example"))
        expect(6, streakDays)
    }

    fun `the last of 10,000 rules blocks`() {
        write("block" to List(10_000) { "site-$it.example" })
        expect(Cause.USER_BLOCK, restarted().matcher.causeFor("www.site-9999.example"))
    }

    fun `protection outlasts a renewal and ends with a cancelled subscription`() {
        clock.now = instant("2026-07-01T00:00:00Z") - 1
        expect(true, restarted().hasPro())
        clock.pass(1)
        expect(false, restarted().hasPro())
        write("proEndsAt" to null)
        clock.pass(4000 * DAY)
        expect(true, restarted().hasPro())
    }

    fun `a snapshot that is bad, or cannot be saved, is refused and the last one stays`() {
        val newer = sampleSnapshot.replace("\"version\": 1", "\"version\": 2")
        for (bad in listOf("", "null", "[]", "{\"version\":1}", sampleSnapshot.take(200), newer)) {
            check(runCatching { protection.writeSnapshot(bad) }.isFailure) { "Accepted $bad" }
        }
        snapshotFile.diskFull = true
        check(runCatching { write("block" to emptyList<String>()) }.isFailure)
        listOf(protection, restarted()).forEach { expect(Cause.USER_BLOCK, it.matcher.causeFor("adult.example")) }
    }

    fun `with the saved rules cut short or lost, the built-in list still blocks and the damaged copy is kept`() {
        snapshotFile.values.replaceAll { _, json -> json.take(200) }
        expect(true to Cause.ADULT_TLD, restarted().run { hasPro() to matcher.causeFor("unlisted.xxx") })
        restarted().writeSnapshot(sampleSnapshot)
        check(snapshotFile.values.containsValue(sampleSnapshot.take(200)))
        snapshotFile.clear()
        expect(true to Cause.ADULT_TLD, restarted().run { hasPro() to matcher.causeFor("unlisted.xxx") })
    }

    fun `following its alarms, the phone wakes for every new day and for the end of Pro`() {
        val wakes = List(41) {
            clock.now = protection.nextWakeAt!!
            clock.now to protection.streakDays
        }
        val (proEnd, rollovers) = wakes.partition { it.first == instant("2026-07-01T00:00:00Z") }
        expect(1, proEnd.size)
        expect(List(40) { instant("2026-06-08T07:00:00Z") + it * DAY to 7 + it }, rollovers)
    }

    fun `a service that is permitted but dead is stopped, with the time it was last seen`() {
        expect(LayerState.OFF to null, protection.watch.run { state(permitted = false) to lastSeenAt })
        protection.watch.connected = true
        expect(LayerState.ON, protection.watch.state(permitted = true))
        clock.pass(HOUR)
        protection.watch.noteAlive()
        clock.pass(DAY)
        expect(LayerState.STOPPED to clock.now - DAY, restarted().watch.run { state(permitted = true) to lastSeenAt })
    }

    fun `a filter that was on is due to start again after a reboot, and is stopped until it does`() {
        protection.filter.turnOn()
        protection.filter.running = true
        expect(LayerState.ON, protection.filter.state)
        expect(LayerState.STOPPED to true, restarted().filter.run { state to shouldRun })
    }

    fun `a refused or revoked permission turns the filter off and says that permission is needed`() {
        protection.filter.turnOn()
        var changes = 0
        protection.listeners.add { changes++ }
        protection.filter.losePermission()
        expect(1, changes)
        expect(LayerState.PERMISSION_NEEDED to false, restarted().filter.run { state to shouldRun })
    }

    fun `a listener that stops the filter on every change is not called for ever`() {
        protection.filter.running = true
        var changes = 0
        protection.listeners.add {
            changes++
            protection.filter.running = false
        }
        protection.filter.turnOff()
        expect(2, changes)
    }

    fun `the filter lifts when Pro ends and resumes with it`() {
        protection.filter.turnOn()
        clock.pass(30 * DAY)
        expect(LayerState.OFF to false, protection.filter.run { state to shouldRun })
        write("proEndsAt" to null)
        expect(true, protection.filter.shouldRun)
    }

    fun `an entry stays queued until that very entry is acknowledged`() {
        protection.queue.reportCheck(Layer.FILTER)
        val first = restarted().queue.items().single()
        clock.pass(MINUTE)
        protection.queue.reportCheck(Layer.FILTER)
        protection.queue.acknowledge(listOf(first.id))
        protection.queue.acknowledge(listOf(restarted().queue.items().single().id))
        expect(emptyList(), restarted().queue.items())
    }

    fun `clearing forgets everything, lifts every layer and blanks the widget`() = with(protection) {
        filter.turnOn()
        pausedApps.replace(setOf("example.feed"))
        queue.reportCheck(Layer.BROWSER)
        clear()
        expect(emptyMap(), snapshotFile.values + stateFile.values)
        expect(listOf(false, LayerState.OFF, null, null), listOf<Any?>(hasPro(), filter.state, streakDays, nextWakeAt))
    }
}
