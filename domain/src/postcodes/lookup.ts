import type { PostcodeRecord } from './contract';

export type PostcodeResult =
  | { found: true; record: PostcodeRecord }
  | {
      found: false;
      /** Says what is wrong and asks for the postcode again. */
      message: string;
      /** Real places that were perhaps meant: a corrected typo, or the outward code alone. Never applied unasked. */
      suggestions: PostcodeRecord[];
    };

export interface PostcodeLookup {
  /** Takes a postcode or an outward code in any case and spacing. */
  find(typed: string): Promise<PostcodeResult>;
}
