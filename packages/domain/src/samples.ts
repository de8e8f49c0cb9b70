import { v5 as uuidFromName } from 'uuid';

/** The id of a clinic's own copy of a sample, so that one sample can name another. */
export function sampleId(clinicId: string, key: string): string {
  return uuidFromName(key, clinicId);
}
