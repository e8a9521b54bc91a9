import type { components } from './api.gen';

/** The request and response bodies of server/api/openapi.yaml, by schema name. */
export type ApiSchemas = components['schemas'];
