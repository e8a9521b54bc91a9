import type { ApiSchemas } from './api';

export type DeviceErrorCode =
  | 'offline'
  | 'unsupported_format'
  | 'no_audio'
  | 'not_enough_storage'
  | 'no_speech'
  | 'media_missing'
  | 'cloud_download_failed'
  | 'transcription_failed'
  | 'download_corrupt'
  | 'cancelled'
  | 'unexpected';

export type ErrorCode = ApiSchemas['ErrorCode'] | DeviceErrorCode;
export type LinkFailureReason = ApiSchemas['LinkFailureReason'];

/** The serializable part of an error, from which the UI selects its text. */
export interface Failure {
  code: ErrorCode;
  reason?: LinkFailureReason;
}
