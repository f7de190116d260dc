package app.ebbline.test

import java.net.DatagramPacket
import java.net.DatagramSocket
import java.net.InetAddress
import kotlin.concurrent.thread

private val loopback = InetAddress.getByName("127.0.0.1")

private fun DatagramSocket.next() = DatagramPacket(ByteArray(9000), 9000).also(::receive)

private fun DatagramPacket.bytes() = data.copyOf(length)

/** Prints a port, and until standard input closes, passes what comes to it through the filter as IP packets. */
fun serveDns(upstreamPort: Int) {
    val filter = FilterBench(World().apply { write("safeSearch" to true) })
    filter.upstream = { query ->
        DatagramSocket(0, loopback).use { socket ->
            socket.send(DatagramPacket(query, query.size, loopback, upstreamPort))
            // An empty datagram stands for a resolver that could not be reached.
            socket.next().bytes().takeIf { it.isNotEmpty() }
        }
    }
    val server = DatagramSocket(0, loopback)
    thread(isDaemon = true) {
        for (family in generateSequence { Family.entries }.flatten()) {
            val request = server.next()
            val answer = family.answerIn(filter.exchange(family.lookup(request.bytes())) ?: continue)
            server.send(DatagramPacket(answer, answer.size, request.socketAddress))
        }
    }
    println(server.localPort)
    System.`in`.read()
}
