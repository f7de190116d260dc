import type { ContentStyle } from '../../src/core/records/vocabulary';
import { SECOND } from '../../src/core/days/units';
import { breathAt } from '../../src/core/player/breath';
import { SAMPLE_RATE } from './encode';

/** A voice gives its level at a time in seconds from its own start. It is asked once for each sample, in order. */
type Voice = (time: number) => number;
type Cue = [start: number, length: number, voice: Voice];

const PEAK = 0.5;
const EDGE_SECONDS = 0.012;

const mix = (seconds: number, cues: Cue[]): Float32Array => {
    const samples = new Float32Array(seconds * SAMPLE_RATE);
    for (const [start, length, voice] of cues) {
        for (let index = 0; index < length * SAMPLE_RATE; index++) {
            const time = index / SAMPLE_RATE;
            // A cue that starts or stops abruptly clicks.
            const edge = Math.min(1, time / EDGE_SECONDS, (length - time) / EDGE_SECONDS);
            samples[(Math.round(start * SAMPLE_RATE) + index) % samples.length]! += voice(time) * edge;
        }
    }
    const loudest = samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
    return samples.map(sample => (sample * PEAK) / loudest);
};

const sine = (cycles: number): number => Math.sin(2 * Math.PI * cycles);
const pitch = (midiNote: number): number => 440 * 2 ** ((midiNote - 69) / 12);
const harmonics = (cycles: number, levels: number[]): number =>
    levels.reduce((sum, level, index) => sum + level * sine(cycles * (index + 1)), 0);

/** Seeded noise through a low-pass filter, which opens and closes with the breathing guide. */
const surf = (): Voice => {
    let seed = 1;
    let level = 0;
    return time => {
        const { fullness } = breathAt(time * SECOND);
        seed = (seed * 48_271) % 2_147_483_647;
        level += (seed / 2 ** 30 - 1 - level) * (0.015 + 0.05 * fullness);
        return level * (0.15 + fullness);
    };
};

const bowl =
    (note: number): Voice =>
    time =>
        [1, 1.004, 2.71, 5.15].reduce(
            (sum, ratio) => sum + (0.14 / ratio) * sine(pitch(note) * ratio * time) * Math.exp(-time * 0.5 * ratio),
            0,
        );

const tuba =
    (note: number): Voice =>
    time =>
        harmonics(pitch(note) * time, [1, 0.9, 0.6, 0.35, 0.2]) * Math.exp(-time * 5);

/** `sag` bends the note flat as it is held. */
const kazoo =
    (note: number, sag: number): Voice =>
    time =>
        0.4 *
        harmonics(
            pitch(note) * time * (1 - sag * time) + 0.12 * sine(6 * time),
            [0.6, 0.7, 0.8, 0.5, 0.4, 0.25, 0.15],
        ) *
        Math.exp(-time * 1.5);

const bubble =
    (hertz: number, level: number): Voice =>
    time =>
        level * sine(hertz * time * (1 + 9 * time)) * Math.exp(-time * 38);

const housefly =
    (length: number): Voice =>
    time =>
        0.09 *
        sine(time / length / 2) ** 2 *
        harmonics(200 * time + 3 * sine(0.9 * time) + 0.4 * sine(4.3 * time), [0.6, 1, 0.8, 0.6, 0.5, 0.4, 0.3, 0.2]);

const squelch = (start: number): Cue[] =>
    Array.from({ length: 22 }, (_, index) => [
        start + index * 0.022 + 0.01 * Math.sin(index * 5),
        0.15,
        bubble(260 + index * 14 + 150 * Math.sin(index * 11), 0.35),
    ]);

const BEAT = 0.5;
const BASS = [48, 43, 48, 43, 50, 43, 50, 43, 48, 43, 53, 48, 43, 47, 48, 36];
/** Half a beat each, with 0 as a rest. */
const TUNE = [64, 0, 64, 65, 67, 0, 64, 0, 65, 0, 62, 0, 62, 0, 0, 0, 64, 0, 64, 67, 69, 0, 72, 0, 71, 69, 67, 0];

const march = (start: number, lastNote: number, sag: number): Cue[] => [
    ...BASS.map((note, beat): Cue => [start + beat * BEAT, BEAT * 0.7, tuba(note)]),
    ...TUNE.flatMap((note, step): Cue[] => (note ? [[start + (step * BEAT) / 2, BEAT * 0.45, kazoo(note, 0)]] : [])),
    [start + (TUNE.length * BEAT) / 2, BEAT * 1.8, kazoo(lastNote, sag)],
];

export const composeSound: Record<ContentStyle, () => Float32Array> = {
    stoic: () =>
        mix(20, [
            [0, 20, surf()],
            [0.1, 9.8, bowl(57)],
            [10.1, 9.8, bowl(52)],
        ]),
    memes: () => mix(16, [...march(0, 72, 0), ...march(8, 71, 0.12)]),
    ick: () =>
        mix(14, [
            ...[0.3, 1.5, 2.9, 3.2, 5.4, 6.6, 8.5, 9.6, 9.85, 12, 13.2].map((start, index): Cue => [
                start,
                0.2,
                bubble(760 + 190 * Math.sin(index * 2), 1),
            ]),
            ...[2, 7.3, 10.8].flatMap(squelch),
            [3, 4.5, housefly(4.5)],
            [9, 4, housefly(4)],
        ]),
};
