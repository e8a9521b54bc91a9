import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const MAX_OUTPUT_BYTES = 1 << 28;

/** Runs ffmpeg with the space-separated `ffmpegArguments` and returns the file. The extension selects the container. */
export function generateMedia(extension: string, ffmpegArguments: string): Uint8Array {
  const directory = mkdtempSync(join(tmpdir(), 'dogear-media-'));
  const path = join(directory, `media.${extension}`);
  try {
    execFileSync('ffmpeg', ['-v', 'error', ...ffmpegArguments.split(' '), path]);
    return new Uint8Array(readFileSync(path));
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Pipes `content` through ffmpeg, whose output is then not seekable and gets no duration header. */
export function pipeThroughFfmpeg(content: Uint8Array, outputArguments: string): Uint8Array {
  const ffmpegArguments = ['-v', 'error', '-i', 'pipe:', ...outputArguments.split(' '), 'pipe:'];
  return new Uint8Array(execFileSync('ffmpeg', ffmpegArguments, { input: content, maxBuffer: MAX_OUTPUT_BYTES }));
}

export function getToneInput(durationSec: number, sampleRate = 16_000): string {
  return `-f lavfi -i sine=frequency=440:sample_rate=${sampleRate}:duration=${durationSec}`;
}

export function getVideoInput(durationSec: number): string {
  return `-f lavfi -i color=size=32x32:rate=5:duration=${durationSec}`;
}
