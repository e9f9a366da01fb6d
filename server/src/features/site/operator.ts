// UNWRITTEN
import type { ReadSetting } from '../../platform/setting-formats';

export function readOperator(_setting: ReadSetting) {
  return {};
}
