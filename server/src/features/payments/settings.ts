// UNWRITTEN
import type { ReadSetting } from '../../platform/setting-formats';

export function readPaymentSettings(_setting: ReadSetting) {
  return {};
}
