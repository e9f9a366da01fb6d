import type { Format, ReadSetting } from '../../platform/setting-formats';

const appleAppId: Format<string> = {
  expected: 'the Apple team id, a dot and the bundle id, like ABCDE12345.uk.treejobs.app',
  read: (text) => (/^[A-Z\d]{10}(\.[\w-]+)+$/.test(text) ? text : undefined),
};

const androidPackage: Format<string> = {
  expected: 'an Android package name, like uk.treejobs.app',
  read: (text) => (/^\w+(\.\w+)+$/.test(text) ? text : undefined),
};

const fingerprints: Format<string[]> = {
  expected: 'SHA-256 certificate fingerprints separated by commas, each like 14:6D:E9:… (32 pairs)',
  read(text) {
    const all = text
      .toUpperCase()
      .split(/[\s,]+/)
      .filter(Boolean);
    return all.every((one) => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(one)) ? all : undefined;
  },
};

/** The store builds that may open this site's links. */
export function readPhoneApps(setting: ReadSetting) {
  return {
    appleAppId: setting('TREEJOBS_IOS_APP_ID', appleAppId),
    androidPackage: setting('TREEJOBS_ANDROID_PACKAGE', androidPackage) ?? 'uk.treejobs.app',
    androidFingerprints: setting('TREEJOBS_ANDROID_FINGERPRINTS', fingerprints),
  };
}
