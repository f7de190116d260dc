package app.ebbline.test

import app.ebbline.core.screen.knownBrowsers
import app.ebbline.core.state.Interruption.Kind

class BrowserScenarios : World() {
    private val phone = ScriptedPhone(this)
    private val bar = "$CHROME:id/url_bar"

    private fun interruptedUrl(): String? {
        phone.pass()
        return protection.interruptions.take()?.url
    }

    private fun urlFrom(app: String, vararg nodes: Node): String? {
        phone.show(app, *nodes)
        return interruptedUrl()
    }

    private fun firefoxBar(description: String) =
        Node(inside = listOf(Node("ADDRESSBAR_URL_BOX", description = description)))

    fun `a blocked site is covered, left with Back, and only then played`() {
        phone.browse("news.example", "adult.example/a?b=1")
        expect(listOf("cover", "back"), phone.actions)
        expect("https://adult.example/a?b=1", interruptedUrl())
        expect(listOf("cover", "back", "player", "uncover"), phone.actions)
        expect(listOf("news.example"), phone.history)
    }

    fun `ordinary and allowed sites are left alone`() {
        listOf("news.example/adult.example", "help.adult.example", "about:blank", "").forEach { phone.browse(it) }
        expect(emptyList(), phone.actions)
    }

    fun `typing past a suggestion of a blocked site plays nothing`() {
        phone.show(CHROME, Node(bar, "adult.example", isFocused = true))
        phone.show(CHROME, Node(bar, "adult.example"), Node("$CHROME:id/omnibox_suggestions_dropdown"))
        phone.browse("art.example")
        expect(null, interruptedUrl())
        expect(emptyList(), phone.actions)
    }

    fun `a hidden list of suggestions is not taken for typing`() {
        val suggestions = Node("$CHROME:id/omnibox_suggestions_dropdown", isVisible = false)
        expect("https://adult.example", urlFrom(CHROME, Node(bar, "adult.example"), suggestions))
    }

    fun `Firefox is read from its content description, in any language`() {
        expect("https://adult.example", urlFrom(FIREFOX, firefoxBar(" adult.example. Search or enter address")))
        expect("https://adult.example/a", urlFrom(FIREFOX, firefoxBar("adult.example/a. 검색어 또는 주소 입력")))
    }

    fun `a search that names a blocked site is not a visit`() {
        val duck = "com.duckduckgo.mobile.android"
        for (search in listOf("adult.example how to quit", "block adult.example", "me@adult.example")) {
            expect(null, urlFrom(duck, Node("$duck:id/omnibarTextInput", search)))
            expect(null, urlFrom(FIREFOX, firefoxBar(" $search. Search or enter address")))
        }
    }

    fun `nothing in a page or in another app is read`() {
        expect(null, urlFrom(FIREFOX, Node(isWebPage = true, inside = listOf(firefoxBar("adult.example")))))
        expect(null, urlFrom(CHROME, Node(bar, "news.example"), Node(text = "adult.example")))
        expect(null, urlFrom("example.chat", Node("example.chat:id/url_bar", "adult.example")))
    }

    fun `every known browser is read, with or without a direction mark`() {
        for ((browser, layout) in knownBrowsers) {
            for (name in layout.viewNames) {
                expect("https://bücher.example", urlFrom(browser, Node("$browser:id/$name", "\u200Ebücher.example")))
                expect(
                    "http://adult.example:81/",
                    urlFrom(browser, Node("$browser:id/$name", "http://adult.example:81/")),
                )
            }
        }
    }

    fun `Yandex is read although the title follows the address`() {
        val node = Node("com.yandex.browser:id/bro_omnibox_collapsed_title", "adult.example\u00A0A title")
        expect("https://adult.example", urlFrom("com.yandex.browser", node))
    }

    fun `a storm of events while Back is slow gives one press and one play`() {
        phone.backTakes = 500
        phone.browse("news.example", "adult.example")
        repeat(300) {
            phone.watcher.look()
            phone.pass(10)
        }
        expect(listOf("cover", "back", "player", "uncover"), phone.actions)
    }

    fun `Back goes on through earlier pages of blocked sites`() {
        phone.browse("news.example", "bücher.example", "adult.example/1", "adult.example/2")
        expect("https://adult.example/2", interruptedUrl())
        expect(listOf("news.example"), phone.history)
    }

    fun `a tab too deep in a site gets a blank tab on top`() {
        phone.browse(*Array(20) { "adult.example/$it" })
        phone.pass()
        expect(listOf("cover", "back", "back", "back", "back", "blank", "player", "uncover"), phone.actions)
    }

    fun `a tab that Back cannot close does not lock the user out of the browser`() {
        phone.browse("adult.example")
        phone.pass()
        expect(listOf("cover", "back", "player", "uncover"), phone.actions)
        phone.actions.clear()
        phone.browse()
        phone.pass()
        expect(listOf("cover", "back", "blank", "player", "uncover"), phone.actions)
    }

    fun `with both layers on, one visit gives one interruption`() {
        val filter = FilterBench(this)
        repeat(3) { filter.lookUp("adult.example") }
        expect(null, protection.interruptions.take())
        phone.browse("news.example", "adult.example")
        expect("https://adult.example", interruptedUrl())
        expect(null, interruptedUrl())
        expect(emptyList(), protection.queue.items())
    }

    fun `the address never reaches the disk, and is forgotten if the app does not come for it`() {
        phone.browse("news.example", "unlisted.xxx/private")
        phone.pass(2 * MINUTE)
        check("player" in phone.actions)
        check("unlisted" !in "${stateFile.values}${snapshotFile.values}")
        expect(null, protection.interruptions.take())
    }

    fun `the test address is reported and plays nothing`() {
        phone.browse("check.ebbline.example")
        expect(null, interruptedUrl())
        expect(listOf("cover", "back", "app", "uncover"), phone.actions)
        check("\"browser\"" in protection.queue.items().single().json)
    }

    fun `once Pro has ended the tab stays, and Unlock shows once an hour`() {
        clock.pass(30 * DAY)
        phone.browse("adult.example")
        phone.pass()
        val unlock = checkNotNull(protection.interruptions.take())
        expect(Kind.UNLOCK to null, unlock.kind to unlock.url)
        expect(unlock, protection.interruptions.beginPass(unlock.id))
        phone.browse("adult.example/next")
        expect(null, protection.interruptions.take())
        clock.pass(HOUR)
        phone.browse()
        expect(Kind.UNLOCK, protection.interruptions.take()?.kind)
        check("back" !in phone.actions)
    }

    fun `after signing out nothing is matched`() {
        protection.clear()
        phone.browse("unlisted.xxx")
        expect(emptyList(), phone.actions)
    }

    fun `a browser is unreadable when an update hides its bar, but not for a long video`() {
        fun useWithoutBar() = repeat(5) {
            phone.show(CHROME)
            clock.pass(MINUTE)
        }
        phone.browse("news.example")
        useWithoutBar()
        expect(false, protection.watch.hasLostBarOf(CHROME))
        phone.version++
        repeat(100) { phone.show(CHROME) }
        expect(false, protection.watch.hasLostBarOf(CHROME))
        useWithoutBar()
        expect(true, restarted().watch.hasLostBarOf(CHROME))
        phone.browse()
        expect(false, protection.watch.hasLostBarOf(CHROME))
    }
}
