import { Buffer } from 'node:buffer';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';

const hex = text => Buffer.from(text.replaceAll(' ', ''), 'hex');

// An alias named "edge" under the name asked for, as real resolvers put one before the address.
const ALIAS = hex('c00c 0005 0001 0000003c 0007 04 65646765 c00c');
const ADDRESSES = {
    1: hex('0001 0001 0000003c 0004 c0000201'),
    28: hex('001c 0001 0000003c 0010 20010db8 00000000 00000000 00000001'),
};

/** Gives every name 192.0.2.1 and 2001:db8::1, and answers unreachable.example with an empty datagram. */
export const startLoopbackResolver = async () => {
    const asked = [];
    const socket = createSocket('udp4', (query, { port, address }) => {
        const labels = [];
        let at = 12;
        for (; query[at] > 0; at += query[at] + 1) {
            labels.push(query.toString('latin1', at + 1, at + 1 + query[at]));
        }
        asked.push(labels.join('.'));
        const questionEnd = at + 5;
        const answer = [
            query.subarray(0, 2),
            hex('8180 0001 0002 0000 0000'),
            query.subarray(12, questionEnd),
            ALIAS,
            Buffer.of(0xc0, questionEnd + 12),
            ADDRESSES[query.readUInt16BE(at + 1)],
        ];
        socket.send(asked.at(-1) === 'unreachable.example' ? '' : answer, port, address);
    });
    await once(socket.bind(0, '127.0.0.1'), 'listening');
    return { port: socket.address().port, asked, close: () => socket.close() };
};
