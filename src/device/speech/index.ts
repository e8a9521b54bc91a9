import { Platform } from 'react-native';

import { createTranscriber } from '@/services/speech/transcription/transcriber';
import { createWavDecoder } from '@/services/speech/transcription/wavDecoder';
import type { SpeechAdapters } from '@/types/adapters/speech';
import type { FileStore } from '@/types/adapters/storage';

import { decodeAudio } from './audioDecoder';
import { createSileroVoiceDetector, createWhisperRecognizer } from './whisper';

export function createDeviceSpeechAdapters(files: FileStore): SpeechAdapters {
  const recognizer = createWhisperRecognizer();
  const voiceDetector = createSileroVoiceDetector();
  const platformDecoder = { decode: decodeAudio };
  // audio-studio reads every MediaCodec buffer as 16-bit, but Android outputs float for WAV of more than 16 bits.
  const decoder = Platform.OS === 'android' ? createWavDecoder(files, platformDecoder) : platformDecoder;
  return { recognizer, voiceDetector, transcriber: createTranscriber({ decoder, voiceDetector, recognizer }) };
}
