/**
 * Rebuilds the MP4, WebVTT and JPEG files in dev/samples from dev/samples/sources.
 *
 * NAME.txt holds one cue per line and one paragraph per slide. NAME.svg holds the slides, stacked
 * vertically in paragraph order. Requires espeak-ng and an ffmpeg built with libx264 and librsvg.
 *
 * Usage: npx tsx dev/scripts/buildSamples.ts
 */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

type Sample = { name: string; durationSeconds: number; wordsPerMinute: number };
type Utterance = { text: string; slideIndex: number; pcm: Buffer };
type Cue = Utterance & { startSeconds: number; endSeconds: number };

const SAMPLES: Sample[] = [
  { name: 'coral-reefs', durationSeconds: 690, wordsPerMinute: 152 },
  { name: 'supply-and-demand', durationSeconds: 100, wordsPerMinute: 135 },
];
const OUTPUT_DIRECTORY = path.join(__dirname, '../samples');
const SOURCE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'sources');
const SLIDE_HEIGHT = 360;
const MIN_PAUSE_SECONDS = 0.4;

// espeak-ng writes a WAV header followed by 16-bit mono PCM at 22,050 Hz.
const WAV_HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const SAMPLE_RATE = 22_050;

function getDurationSeconds(pcm: Buffer): number {
  return pcm.length / BYTES_PER_SAMPLE / SAMPLE_RATE;
}

function getByteOffset(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE) * BYTES_PER_SAMPLE;
}

function synthesizeSpeech(text: string, wordsPerMinute: number): Buffer {
  // -z drops the trailing silence, so the PCM length is the spoken duration.
  const options = ['-v', 'en-us', '-s', String(wordsPerMinute), '-z', '--stdout'];
  return execFileSync('espeak-ng', options, { input: text }).subarray(WAV_HEADER_BYTES);
}

function synthesizeLecture({ name, wordsPerMinute }: Sample): Utterance[] {
  const lecture = readFileSync(path.join(SOURCE_DIRECTORY, `${name}.txt`), 'utf8');
  const paragraphs = lecture.trim().split('\n\n');
  return paragraphs.flatMap((paragraph, slideIndex) =>
    paragraph.split('\n').map((text) => ({ text, slideIndex, pcm: synthesizeSpeech(text, wordsPerMinute) })),
  );
}

/** Distributes the time not spent on speech as equal pauses, half before and half after each cue. */
function scheduleCues(utterances: Utterance[], { name, durationSeconds }: Sample): Cue[] {
  const speechSeconds = utterances.reduce((sum, { pcm }) => sum + getDurationSeconds(pcm), 0);
  const pauseSeconds = (durationSeconds - speechSeconds) / utterances.length;
  if (pauseSeconds < MIN_PAUSE_SECONDS) {
    throw new Error(
      `${name}: pause of ${pauseSeconds.toFixed(2)} s is below ${MIN_PAUSE_SECONDS} s; raise wordsPerMinute`,
    );
  }

  let nextStartSeconds = pauseSeconds / 2;
  return utterances.map((utterance) => {
    const startSeconds = nextStartSeconds;
    const endSeconds = startSeconds + getDurationSeconds(utterance.pcm);
    nextStartSeconds = endSeconds + pauseSeconds;
    return { ...utterance, startSeconds, endSeconds };
  });
}

function formatTimestamp(seconds: number): string {
  return new Date(seconds * 1000).toISOString().slice(11, 23);
}

function writeSubtitles(cues: Cue[], { name }: Sample): void {
  const blocks = cues.map(
    ({ startSeconds, endSeconds, text }) =>
      `${formatTimestamp(startSeconds)} --> ${formatTimestamp(endSeconds)}\n${text}\n`,
  );
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.vtt`), ['WEBVTT\n', ...blocks].join('\n'));
}

function mixAudio(cues: Cue[], { durationSeconds }: Sample): Buffer {
  const audio = Buffer.alloc(getByteOffset(durationSeconds));
  for (const { pcm, startSeconds } of cues) {
    pcm.copy(audio, getByteOffset(startSeconds));
  }
  return audio;
}

/** Returns a crop filter that moves down one slide at the first cue of each later paragraph. */
function buildSlideFilter(cues: Cue[]): string {
  const slideIndexExpression = cues
    .filter((cue, index) => index > 0 && cue.slideIndex !== cues[index - 1]?.slideIndex)
    .map(({ startSeconds }) => `gte(t,${Math.floor(startSeconds)})`)
    .join('+');
  return `crop=iw:${SLIDE_HEIGHT}:0:'${SLIDE_HEIGHT}*(${slideIndexExpression})'`;
}

function runFfmpeg(argumentGroups: string[][], input?: Buffer): void {
  execFileSync('ffmpeg', ['-y', '-loglevel', 'error', ...argumentGroups.flat()], { input });
}

function writeVideo(cues: Cue[], sample: Sample): void {
  const repeatFilter = `loop=loop=${sample.durationSeconds - 1}:size=1,setpts=N/TB`;
  runFfmpeg(
    [
      ['-framerate', '1', '-i', path.join(SOURCE_DIRECTORY, `${sample.name}.svg`)],
      ['-f', 's16le', '-ar', String(SAMPLE_RATE), '-ac', '1', '-i', 'pipe:0'],
      ['-vf', `${repeatFilter},${buildSlideFilter(cues)},format=yuv420p`],
      ['-colorspace', 'smpte170m', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1'],
      ['-c:v', 'libx264', '-preset', 'slow', '-qp', '30', '-g', '5', '-bf', '0'],
      ['-c:a', 'aac', '-ar', '16000', '-b:a', '17k'],
      ['-movflags', '+faststart', path.join(OUTPUT_DIRECTORY, `${sample.name}.mp4`)],
    ],
    mixAudio(cues, sample),
  );
}

function writePoster({ name }: Sample): void {
  runFfmpeg([
    ['-i', path.join(SOURCE_DIRECTORY, `${name}.svg`)],
    ['-vf', `crop=iw:${SLIDE_HEIGHT}:0:0`, '-q:v', '2'],
    [path.join(OUTPUT_DIRECTORY, `${name}.jpg`)],
  ]);
}

for (const sample of SAMPLES) {
  const cues = scheduleCues(synthesizeLecture(sample), sample);
  writeSubtitles(cues, sample);
  writeVideo(cues, sample);
  writePoster(sample);
}
