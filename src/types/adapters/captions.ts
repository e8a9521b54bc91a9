export type CaptionAdapters = object;
