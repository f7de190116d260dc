package app.ebbline.test

import java.net.InetAddress
import java.nio.ByteBuffer

// Written from the RFCs, sharing no code with the classes under test.

const val TCP = 6
const val UDP = 17

fun words(vararg values: Int): ByteArray =
    ByteBuffer.allocate(values.size * 2).apply { values.forEach { putShort(it.toShort()) } }.array()

fun ByteArray.word(offset: Int) = ByteBuffer.wrap(this).getChar(offset).code

fun ByteArray.from(offset: Int) = copyOfRange(offset, size)

fun question(name: String, type: Int = 1) = words(0x1234, 0x0100, 1, 0, 0, 0) +
    "$name.".split('.').joinToString("") { it.length.toChar() + it }.toByteArray() +
    words(type, 1)

private fun addsUp(bytes: ByteArray) = (bytes + 0).let { (bytes.indices step 2).sumOf(it::word) % 0xFFFF == 0 }

enum class Family(clientAddress: String, resolverAddress: String) {
    V4("198.51.100.52", "198.51.100.53"),
    V6("2001:db8::52", "2001:db8::53"),
    ;

    private val client = InetAddress.getByName(clientAddress).address
    private val resolver = InetAddress.getByName(resolverAddress).address

    fun packet(protocol: Int, segment: ByteArray) = when (this) {
        V4 -> words(0x4500, 20 + segment.size, 7, 0x4000, 0x4000 + protocol, 0)
        V6 -> words(0x6000, 0, segment.size, protocol * 256 + 64)
    } + client + resolver + segment

    fun lookup(message: ByteArray) = packet(UDP, words(40000, 53, 8 + message.size, 0) + message)

    /** The segment in a reply, once its addresses, lengths and checksums have proved right. */
    fun open(reply: ByteArray): ByteArray {
        val header = reply.copyOf(if (this == V4) 20 else 40)
        val segment = reply.from(header.size)
        val addresses = header.from(header.size - 2 * client.size)
        expect((resolver + client).toList(), addresses.toList())
        if (this == V4) {
            check(header.word(2) == reply.size && addsUp(header))
            check(addsUp(addresses + words(header[9].toInt(), segment.size) + segment))
        } else {
            check(header.word(4) == segment.size)
            check(addsUp(addresses + words(0, segment.size, 0, header[6].toInt()) + segment))
        }
        return segment
    }

    fun answerIn(reply: ByteArray): ByteArray = open(reply).run {
        expect(listOf(53, 40000, size), listOf(word(0), word(2), word(4)))
        from(8)
    }
}
