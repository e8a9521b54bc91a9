import type { AccountServices } from '../account';
import type { CoreServices } from '../core';
import type { NotesServices } from '../notes';
import type { SpeechServices } from '../speech';

export type LibraryDependencies = CoreServices & AccountServices & SpeechServices & NotesServices;
