// UNWRITTEN
import type { ReadSetting } from '../../platform/setting-formats';

export function readPhoneApps(_setting: ReadSetting) {
  return {};
}
