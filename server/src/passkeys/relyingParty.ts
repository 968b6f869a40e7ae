import { getAndroidAssetLinks, getAppleAssociation } from '@sensor-companion/core/api';
import type { Server } from '../feature';
import { isPrivate } from '../settings';

const ANDROID_PACKAGE = 'app.sensorcompanion';

const androidOrigin = (fingerprint: string) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

/** Whom passkeys are made for, and where their answers may come from. */
export function relyingParty({ publicUrl, settings }: Server) {
  const url = new URL(publicUrl());
  if (isPrivate(settings)) {
    // WebAuthn takes no IP address.
    url.hostname = 'localhost';
  }
  return {
    rpID: url.hostname,
    expectedRPID: url.hostname,
    // iOS reports the relying party's own origin, whatever port the server is on.
    expectedOrigin: [
      url.origin,
      `https://${url.hostname}`,
      ...(settings.phoneApps?.androidFingerprints ?? []).map(androidOrigin),
    ],
  };
}

/** The files by which iOS and Android let the app use this domain's passkeys. */
export function serveWellKnownFiles({ handle, settings: { phoneApps } }: Server) {
  handle(getAppleAssociation, () => ({ webcredentials: { apps: phoneApps?.appleAppIds ?? [] } }));

  handle(getAndroidAssetLinks, () =>
    phoneApps?.androidFingerprints.length
      ? [
          {
            relation: [
              'delegate_permission/common.get_login_creds',
              'delegate_permission/common.handle_all_urls',
            ],
            target: {
              namespace: 'android_app',
              package_name: phoneApps.androidPackage ?? ANDROID_PACKAGE,
              sha256_cert_fingerprints: phoneApps.androidFingerprints,
            },
          },
        ]
      : [],
  );
}
