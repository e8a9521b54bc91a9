import { createFakeFileStore } from '@test/fakes/fileStore';
import { generateMedia, getToneInput, getVideoInput } from '@test/media/generateMedia';
import * as fc from 'fast-check';

import { AppError } from '@/lib/appError';
import { getChargeMinutes } from '@/lib/time';

import { withMediaInput } from './mediaInput';
import { createMediaService } from './mediaService';

const SOURCE_URI = 'content://downloads/document/42';
const AUDIO = getToneInput(3);
const VIDEO = `${getVideoInput(3)} ${AUDIO}`;

function setUp(content, platform = 'android') {
  const files = createFakeFileStore();
  files.contents.set(SOURCE_URI, content);
  const media = createMediaService({ files, platform });
  const inspect = () => media.inspect(SOURCE_URI);
  return { files, media, inspect, store: async () => media.store(SOURCE_URI, await inspect(), 'items/1') };
}

const inspectContent = (content) => setUp(content).inspect();

/** One frame a second keeps a long file small. */
const generateLongWav = (durationSec) => generateMedia('wav', `-f lavfi -i anullsrc=r=1:cl=mono -t ${durationSec}`);

describe('inspect', () => {
  it.each([
    ['mp4', VIDEO, 'video/mp4', true],
    ['mov', VIDEO, 'video/quicktime', true],
    ['webm', VIDEO, 'video/webm', true],
    ['webm', AUDIO, 'audio/webm', false],
    ['m4a', AUDIO, 'audio/mp4', false],
    ['wav', AUDIO, 'audio/wav', false],
    ['mp3', AUDIO, 'audio/mpeg', false],
    ['aac', AUDIO, 'audio/aac', false],
  ])('reads the type of %s from a URI with no extension (%#)', async (extension, input, mimeType, hasVideo) => {
    expect(await inspectContent(generateMedia(extension, input))).toEqual({ mimeType, hasVideo, durationSec: 3 });
  });

  it.each([
    ['24-bit WAV', 'wav', `${AUDIO} -c:a pcm_s24le`],
    ['float WAV', 'wav', `${AUDIO} -c:a pcm_f32le`],
    ['MPEG Layer II', 'mp2', AUDIO],
    ['5.1 audio', 'm4a', `${AUDIO} -af pan=5.1|FC=c0`],
    ['two audio tracks', 'mp4', `${VIDEO} ${AUDIO} -map 0 -map 1 -map 2`],
    ['fragmented MP4', 'mp4', `${AUDIO} -movflags frag_keyframe+empty_moov`],
    ['WebM with no duration header', 'webm', `${VIDEO} -live 1`],
  ])('measures %s', async (_name, extension, input) => {
    expect(await inspectContent(generateMedia(extension, input))).toMatchObject({ durationSec: 3 });
  });

  it('measures a VBR MP3 with no Xing header whose first frames are the smallest', async () => {
    const input = '-f lavfi -i anoisesrc=d=20:r=44100:seed=1 -af adelay=10000 -q:a 2 -write_xing 0';
    expect(await inspectContent(generateMedia('mp3', input))).toMatchObject({ durationSec: 30 });
  });

  it('measures concatenated MP3 files, whose first header counts only the first part', async () => {
    const part = generateMedia('mp3', getToneInput(9.7, 44_100));
    expect(await inspectContent(new Uint8Array([...part, ...part]))).toMatchObject({ durationSec: 20 });
  });

  it.each(['mp3', 'm4a'])('treats the cover art of an %s file as no video', async (extension) => {
    const input = `${AUDIO} -f lavfi -i testsrc=d=1:r=1 -map 0 -map 1 -c:v mjpeg -disposition:v attached_pic`;
    expect(await inspectContent(generateMedia(extension, input))).toMatchObject({ durationSec: 3, hasVideo: false });
  });

  it.each([
    ['a PDF', new TextEncoder().encode('%PDF-1.7\n1 0 obj\n<< /Type /Catalog >>\nendobj\n')],
    ['a text file', new TextEncoder().encode('Notes for the lecture.\n'.repeat(100))],
    ['an empty file', new Uint8Array()],
    ['FLAC', generateMedia('flac', AUDIO)],
    ['an MP4 that ends before its index', generateMedia('mp4', VIDEO).slice(0, 2000)],
  ])('refuses %s as unsupported', async (_name, content) => {
    await expect(inspectContent(content)).rejects.toMatchObject({ code: 'unsupported_format' });
  });

  it('refuses arbitrary bytes as unsupported', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 2000, size: 'max' }), async (content) => {
        await expect(inspectContent(content)).rejects.toMatchObject({ code: 'unsupported_format' });
      }),
      { numRuns: 30 },
    );
  });

  it('reports a video with no audio track', async () => {
    await expect(inspectContent(generateMedia('mp4', getVideoInput(1)))).rejects.toMatchObject({ code: 'no_audio' });
  });

  it('accepts exactly 4 h', async () => {
    expect(await inspectContent(generateLongWav(14_400))).toMatchObject({ durationSec: 14_400 });
  });

  it('refuses 4 h 1 s', async () => {
    await expect(inspectContent(generateLongWav(14_401))).rejects.toMatchObject({ code: 'media_too_long' });
  });

  it.each([
    ['m4a', 60, 1],
    ['mp3', 60, 1],
    ['aac', 60, 1],
    ['m4a', 60.2, 2],
    ['mp3', 60.2, 2],
    ['wav', 60.2, 2],
  ])('charges an %s of %d s as %d minutes', async (extension, durationSec, expectedMinutes) => {
    const info = await inspectContent(generateMedia(extension, getToneInput(durationSec)));
    expect(getChargeMinutes(info.durationSec)).toBe(expectedMinutes);
  });

  it('refuses Vorbis on iOS, which cannot decode it', async () => {
    const { inspect } = setUp(generateMedia('webm', `${AUDIO} -c:a libvorbis`), 'ios');
    await expect(inspect()).rejects.toMatchObject({ code: 'unsupported_format' });
  });
});

describe('store', () => {
  it('copies the file to a relative path with the extension of its content', async () => {
    const content = generateMedia('mov', VIDEO);
    const { files, store } = setUp(content);

    expect(await store()).toEqual({ mediaPath: 'items/1/media.mov', mimeType: 'video/quicktime' });
    expect(files.contents.get(files.getUri('items/1/media.mov'))).toBe(content);
  });

  it.each(['', ' -live 1'])('remuxes WebM to M4A of the same duration on iOS (%#)', async (muxerOptions) => {
    const { files, media, store } = setUp(generateMedia('webm', VIDEO + muxerOptions), 'ios');

    expect(await store()).toEqual({ mediaPath: 'items/1/media.m4a', mimeType: 'audio/mp4' });
    const storedInfo = await media.inspect(files.getUri('items/1/media.m4a'));
    expect(storedInfo).toEqual({ mimeType: 'audio/mp4', durationSec: 3, hasVideo: false });
  });

  it('gives a live WebM recording a duration header on Android, and keeps its video', async () => {
    const { files, media, store } = setUp(generateMedia('webm', `${VIDEO} -live 1`));

    const storedUri = files.getUri((await store()).mediaPath);

    expect(await withMediaInput(files, storedUri, (input) => input.getDurationFromMetadata())).toBeCloseTo(3, 0);
    expect(await media.inspect(storedUri)).toMatchObject({ hasVideo: true });
  });

  it('leaves no file when the disk fills during a remux', async () => {
    const { files, store } = setUp(generateMedia('webm', AUDIO), 'ios');
    const { openWriter } = files;
    files.openWriter = async (path) => ({
      ...(await openWriter(path)),
      writeRange() {
        throw new AppError('not_enough_storage', 'The disk is full.');
      },
    });

    await expect(store()).rejects.toMatchObject({ code: 'not_enough_storage' });
    expect(await files.listFiles('items')).toEqual([]);
  });
});
