import './textDecoderPolyfill';

import { createFakeFileStore } from '@test/fakes/fileStore';
import { generateMedia, getToneInput } from '@test/media/generateMedia';

import { createMediaService } from '@/services/speech/media/mediaService';

/** Appends an ID3v2.3 tag with a UTF-16 title, as audio editors and taggers write it. */
function appendTitleChunk(wav, title) {
  const text = Buffer.concat([Buffer.of(1), Buffer.from(`\ufeff${title}`, 'utf16le'), Buffer.of(0, 0, 0)]);
  const frame = Buffer.concat([Buffer.from('TIT2'), Buffer.of(0, 0, 0, text.length, 0, 0), text]);
  const tag = Buffer.concat([Buffer.from('ID3'), Buffer.of(3, 0, 0, 0, 0, 0, frame.length), frame]);
  const content = Buffer.concat([wav, Buffer.from('id3 '), Buffer.of(tag.length, 0, 0, 0), tag]);
  content.writeUInt32LE(content.length - 8, 4);
  return new Uint8Array(content);
}

it('lets a WAV file with a UTF-16 tag be imported', async () => {
  const files = createFakeFileStore();
  files.contents.set('file:///talk.wav', appendTitleChunk(generateMedia('wav', getToneInput(3)), 'Café'));

  const info = await createMediaService({ files, platform: 'ios' }).inspect('file:///talk.wav');
  expect(info).toMatchObject({ mimeType: 'audio/wav', durationSec: 3 });
});
