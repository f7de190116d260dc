package app.ebbline.test

import app.ebbline.core.screen.knownBrowsers
import app.ebbline.core.state.Interruption.Kind

class PausedAppScenarios : World() {
    private val phone = ScriptedPhone(this)
    private val feed = "example.feed"

    init {
        protection.pausedApps.replace(setOf(feed))
    }

    private fun openAnyway(app: String) {
        phone.show(app)
        phone.pass()
        expect(app, protection.interruptions.beginPass(protection.interruptions.take()!!.id)?.app)
        phone.actions.clear()
        phone.show(app)
    }

    fun `a paused app is left for the player, and other apps are not even watched`() {
        phone.show("example.notes")
        phone.show(feed)
        phone.pass()
        expect(listOf("cover", "launcher", "player", "uncover"), phone.actions)
        expect(Kind.APP, protection.interruptions.take()?.kind)
        expect(setOf(feed), phone.watcher.watchedApps - knownBrowsers.keys)
    }

    fun `a pass lasts five minutes, with no further event and whatever the clock is set to`() {
        openAnyway(feed)
        clock.now -= HOUR
        phone.pass(5 * MINUTE - 10)
        expect(emptyList(), phone.actions)
        phone.pass(10)
        expect(Kind.APP, protection.interruptions.take()?.kind)
    }

    fun `a pass is given once, and only for its own interruption`() {
        phone.show(feed)
        val id = protection.interruptions.take()!!.id
        expect(null, protection.interruptions.take())
        expect(null, protection.interruptions.beginPass("another"))
        expect(feed, protection.interruptions.beginPass(id)?.app)
        expect(null, protection.interruptions.beginPass(id))
    }

    fun `a paused browser still blocks sites during its pass`() {
        protection.pausedApps.replace(setOf(CHROME))
        openAnyway(CHROME)
        phone.browse("news.example", "adult.example")
        phone.pass()
        expect(Kind.SITE, protection.interruptions.take()?.kind)
    }

    fun `essential apps are never paused, even if they were picked`() {
        protection.pausedApps.replace(phone.essentialApps())
        phone.essentialApps().forEach { phone.show(it) }
        expect(emptyList(), phone.actions)
    }

    fun `a call is never interrupted`() {
        phone.isInCall = true
        phone.show(feed)
        expect(emptyList(), phone.actions)
    }

    fun `pauses lift when Pro ends, and the picks are kept`() {
        clock.pass(30 * DAY)
        phone.show(feed)
        expect(emptyList(), phone.actions)
        expect(setOf(feed), restarted().pausedApps.ids)
    }

    fun `if the system drops the player, the app is still left and the cover lifts`() {
        phone.opensApps = false
        phone.show(feed)
        phone.pass()
        expect(listOf("cover", "launcher", "player", "home", "uncover"), phone.actions)
    }
}
