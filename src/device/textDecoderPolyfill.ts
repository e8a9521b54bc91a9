import 'expo';
import '@kayahr/text-encoding/encodings/utf-16';

import { TextDecoder } from '@kayahr/text-encoding/no-encodings';

// Replaces the decoder that `expo` installs, which reads only UTF-8. mediabunny decodes the UTF-16 tags of WAV and MP4.
globalThis.TextDecoder = TextDecoder;
