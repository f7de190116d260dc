package app.ebbline.test

import app.ebbline.core.dns.OutageWatch
import app.ebbline.core.dns.RetryDelay
import kotlin.random.Random

class FilterScenarios : World() {
    private val filter = FilterBench(this)
    private val random = Random(53)
    private val syn = words(40000, 853, 0x0001, 0xFFFF, 0, 0, 0x5002, 1024, 0, 0)

    private fun damaged(bytes: ByteArray): ByteArray = when (random.nextInt(6)) {
        0 -> random.nextBytes(random.nextInt(200))

        1 -> bytes.copyOf(random.nextInt(bytes.size))

        2 -> bytes.copyOf(random.nextInt(bytes.size)) + random.nextBytes(random.nextInt(600))

        else -> bytes.copyOf().apply {
            val values = listOf(0, 1, 0x2E, 0x3F, 0x40, 0xC0, 0xFF, random.nextInt())
            repeat(random.nextInt(1, 5)) { this[random.nextInt(size)] = values.random(random).toByte() }
        }
    }

    fun `a blocked name is answered on the phone and never leaves it, over IPv4 and IPv6`() {
        for (family in Family.entries) {
            for (name in listOf("adult.example", "CDN.aDuLt.Example", "adult-example.translate.goog", "unlisted.xxx")) {
                expect(false, filter.resolves(name, family))
            }
        }
        expect(0, filter.forwarded)
    }

    fun `any other answer comes back untouched, at every length`() {
        for (family in Family.entries) {
            for (extra in (0..300) + 8000) {
                val answer = withAddress(question("news.example")) + random.nextBytes(extra)
                filter.upstream = { answer }
                expect(answer.toList(), filter.lookUp("news.example", family).toList())
            }
        }
    }

    fun `a probe for DNS over TLS is reset, and a reset is not answered`() {
        for (family in Family.entries) {
            val reset = family.open(filter.exchange(family.packet(TCP, syn))!!)
            expect(words(853, 40000, 0, 0, 0x0002, 0x0000, 0x5014).toList(), reset.take(14))
            expect(null, filter.exchange(family.packet(TCP, reset)))
        }
    }

    fun `the test address is reported once for a burst of lookups, with no interruption`() {
        var changes = 0
        protection.listeners.add { changes++ }
        repeat(3) { expect(false, filter.resolves("check.ebbline.example")) }
        expect(1, changes)
        check("\"filter\"" in protection.queue.items().single().json)
        expect(null, protection.interruptions.take())
    }

    fun `new rules apply to the next lookup, and the end of Pro lifts them`() {
        write("block" to listOf("news.example"))
        expect(listOf(false, true), listOf("news.example", "adult.example").map(filter::resolves))
        clock.pass(30 * DAY)
        expect(true, filter.resolves("news.example"))
    }

    fun `search engines are left alone until SafeSearch is switched on`() {
        var asked = emptyList<Byte>()
        filter.upstream = { withAddress(it.also { query -> asked = query.toList() }) }
        filter.lookUp("www.bing.com")
        expect(question("www.bing.com").toList(), asked)
        write("safeSearch" to true)
        filter.lookUp("www.bing.com")
        expect(question("strict.bing.com").toList(), asked)
    }

    fun `an outage takes many failing names on a working network`() {
        var outages = 0
        var online = true
        var answering = false
        val watch = OutageWatch({ query, done -> done(query.takeIf { answering }) }, { online }, { outages++ })
        fun lookUp(names: Int) = repeat(names) { watch.resolve(question("site-$it.example")) {} }

        repeat(50) { lookUp(1) }
        online = false
        lookUp(50)
        online = true
        repeat(50) {
            answering = it % 5 == 0
            watch.resolve(question("patchy-$it.example")) {}
        }
        expect(0, outages)
        lookUp(50)
        expect(1, outages)
    }

    fun `a tunnel that keeps failing stays closed for longer, until it has held up again`() {
        val delay = RetryDelay(clock)
        val waits = List(10) { delay.afterFailure().also { clock.pass(it + MINUTE) } / 1000 }
        expect(listOf<Long>(15, 30, 60, 120, 240, 480, 960, 1920, 3600, 3600), waits)
        clock.pass(HOUR)
        expect(15_000, delay.afterFailure())
    }

    fun `100,000 malformed packets neither crash nor hang it`() {
        write("safeSearch" to true)
        val queries = listOf("adult.example", "news.example", "www.google.com", "a.".repeat(120) + "b").map(::question)
        val answered = (1..100_000).count {
            val family = Family.entries.random(random)
            val packet = when (it % 4) {
                0 -> damaged(family.packet(TCP, syn))
                1 -> family.lookup(damaged(queries.random(random)))
                else -> damaged(family.lookup(queries.random(random)))
            }
            filter.exchange(packet) != null
        }
        check(answered in 10_000..90_000) { "$answered were answered, so the damage is too heavy or too light." }
        expect(listOf(false, true), listOf("adult.example", "news.example").map(filter::resolves))
    }

    fun `20,000 malformed answers from the network each give a reply`() {
        write("safeSearch" to true)
        filter.upstream = { damaged(withAddress(it)) }
        expect(setOf(0x8180, 0x8182), List(20_000) { filter.lookUp("www.google.com").word(2) }.toSet())
    }
}
