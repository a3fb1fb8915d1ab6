export interface LicenseNotice {
  name: string;
  /** An SPDX expression. */
  license: string;
  /** Indexes into `LICENSE_PARAGRAPHS`, which holds each distinct paragraph once. */
  paragraphIndexes: readonly number[];
}
