package app.ebbline.test

import app.ebbline.core.screen.Phone
import app.ebbline.core.screen.ScreenNode
import app.ebbline.core.screen.Watcher

const val CHROME = "com.android.chrome"
const val FIREFOX = "org.mozilla.firefox"
const val LAUNCHER = "example.launcher"

class Node(
    override val viewId: String? = null,
    override val text: String? = null,
    override val description: String? = null,
    override val isFocused: Boolean = false,
    override val isVisible: Boolean = true,
    override val isWebPage: Boolean = false,
    private val inside: List<Node> = emptyList(),
) : ScreenNode {
    override val children get() = inside.asSequence()

    override fun findByViewId(viewId: String) = inside.filter { it.viewId == viewId }

    override fun refresh() = true
}

/** Plays the phone around a [Watcher], with one Chrome tab, and notes what is done to it. */
class ScriptedPhone(private val world: World) : Phone {
    val watcher = Watcher(world.protection, this)
    val actions = mutableListOf<String>()
    val history = mutableListOf<String>()
    var backTakes = 100L
    var opensApps = true
    var version = 1L

    private var front: Phone.Window? = null
    private var backLandsAt: Long? = null
    private var nextLookAt: Long? = null

    override val ownApp = "app.ebbline"
    override var isInCall = false

    fun show(app: String, vararg nodes: Node) {
        bringUp(app, *nodes)
        watcher.look()
    }

    fun browse(vararg addresses: String) {
        history += addresses
        show(CHROME, chromeBar())
    }

    fun pass(milliseconds: Long = 10_000) = repeat((milliseconds / 10).toInt()) {
        world.clock.pass(10)
        if (isDue(backLandsAt)) goBack()
        if (isDue(nextLookAt)) {
            nextLookAt = null
            watcher.look()
        }
    }

    override fun frontWindow() = front

    override fun versionOf(app: String) = version

    override fun essentialApps() = setOf(LAUNCHER, ownApp)

    override fun setCurtain(drawn: Boolean) {
        actions += if (drawn) "cover" else "uncover"
    }

    override fun pressBack() {
        actions += "back"
        backLandsAt = world.clock.elapsed + backTakes
    }

    override fun pressHome() {
        actions += "home"
        bringUp(LAUNCHER)
    }

    override fun openLauncher() = start("launcher", LAUNCHER)

    override fun openBlankTab(browser: String) = start("blank", browser)

    override fun openOwnApp(forInterruption: Boolean) = start(if (forInterruption) "player" else "app", ownApp)

    override fun lookAgainIn(milliseconds: Long) {
        nextLookAt = world.clock.elapsed + milliseconds
    }

    private fun start(action: String, app: String) {
        actions += action
        if (opensApps) bringUp(app)
    }

    /** On a tab's first page, Back leaves Chrome and keeps the tab. */
    private fun goBack() {
        backLandsAt = null
        if (history.size <= 1) return bringUp(LAUNCHER)
        history.removeAt(history.lastIndex)
        bringUp(CHROME, chromeBar())
    }

    private fun isDue(time: Long?) = time != null && time <= world.clock.elapsed

    private fun chromeBar() = Node("$CHROME:id/url_bar", history.last())

    private fun bringUp(app: String, vararg nodes: Node) {
        front = Phone.Window(app, Node(inside = nodes.toList()))
    }
}
