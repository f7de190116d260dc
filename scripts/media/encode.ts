import { execFileSync } from 'node:child_process';

export const FRAME_RATE = 24;
export const SAMPLE_RATE = 44_100;

const ffmpeg = (input: Uint8Array, reading: string, writing: string, file: string): void => {
    const options = `-v error -y ${reading} -i - ${writing} -map_metadata -1 -fflags +bitexact`;
    execFileSync('ffmpeg', [...options.split(' '), file], { input });
};

export const encodePicture = (png: Uint8Array, file: string): void =>
    ffmpeg(png, '-f png_pipe', '-c:v libwebp -quality 82 -compression_level 6', file);

/** H.264 in 4:2:0 is the one format that iOS, Android, Chromium and Firefox all play. */
export const encodeVideo = (pngs: Uint8Array[], file: string): void =>
    ffmpeg(
        Buffer.concat(pngs),
        `-f png_pipe -framerate ${FRAME_RATE}`,
        '-vf scale=out_color_matrix=bt709,format=yuv420p -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 ' +
            '-c:v libx264 -profile:v main -level 3.1 -preset slow -crf 25 -movflags +faststart',
        file,
    );

export const encodeSound = (samples: Float32Array, file: string): void =>
    ffmpeg(new Uint8Array(samples.buffer), `-f f32le -ar ${SAMPLE_RATE} -ac 1`, '-c:a libmp3lame -b:a 56k', file);
