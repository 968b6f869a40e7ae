import { existsSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import plist from 'plist';
import { expect, test } from 'vitest';
import xcode from 'xcode';
import { filesIn, found, inMobile, inPackages, permissionsAskedOn, read } from './support';

const app = inMobile('ios/SensorCompanion');
const info = plist.parse(read(join(app, 'Info.plist')));
const projectFile = inMobile('ios/SensorCompanion.xcodeproj/project.pbxproj');
const { objects } = xcode.project(projectFile).parseSync().hash.project;

const all = kind => Object.values(objects[kind]).filter(entry => entry.isa);
const unquoted = text => text.replaceAll('"', '');
const filesOf = phase =>
  all(phase)[0].files.map(({ value }) =>
    basename(unquoted(objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path)),
  );
const settingsNamed = name =>
  all('XCBuildConfiguration').flatMap(({ buildSettings }) => buildSettings[name] ?? []);

test('every object that the Xcode project refers to is defined', () => {
  const defined = Object.values(objects).flatMap(Object.keys);
  const mentioned = found(read(projectFile), /\b([0-9A-F]{24})\b/g);
  expect(mentioned.filter(id => !defined.includes(id))).toEqual([]);
});

test('every path in the Xcode project exists', () => {
  const paths = [
    ...all('PBXFileReference')
      .filter(({ sourceTree }) => sourceTree === '"<group>"')
      .map(({ path }) => unquoted(path))
      .filter(path => !path.startsWith('Target Support Files')), // CocoaPods writes these.
    ...settingsNamed('INFOPLIST_FILE'),
    ...settingsNamed('CODE_SIGN_ENTITLEMENTS'),
    ...found(read(inMobile('ios/.xcode.env')), /ENTRY_FILE=(\S+)/g).map(file => `../${file}`),
  ];
  expect(paths).toContain('../index.ts');
  expect(paths.filter(path => !existsSync(inMobile('ios', path)))).toEqual([]);
});

test('every Swift file is compiled', () => {
  const swift = filesIn(app, /\.swift$/).map(path => basename(path));
  expect(filesOf('PBXSourcesBuildPhase').sort()).toEqual(swift.sort());
});

test('the fonts, the alarm sound and the privacy manifest are in the app', () => {
  const fonts = filesIn(inMobile('App/Assets/Fonts'), /\.ttf$/).map(path => basename(path));
  expect(info.UIAppFonts).toEqual(expect.arrayContaining([...fonts, 'MaterialDesignIcons.ttf']));
  expect(filesOf('PBXResourcesBuildPhase')).toEqual(
    expect.arrayContaining([...fonts, 'alarm.wav', 'PrivacyInfo.xcprivacy']),
  );
});

test('the alarm sound is shorter than the 30 s that iOS allows', () => {
  const sound = readFileSync(join(app, 'alarm.wav'));
  const [bytesPerSecond, bytes] = [sound.readUInt32LE(28), sound.readUInt32LE(40)];
  expect(bytes / bytesPerSecond).toBeLessThan(30);
});

test('the icon and the launch screen have their pictures', () => {
  const assets = join(app, 'Images.xcassets');
  const pictures = filesIn(assets, /Contents\.json$/).flatMap(file =>
    (JSON.parse(read(file)).images ?? []).map(({ filename }) => join(dirname(file), filename)),
  );
  const { UIColorName, UIImageName } = info.UILaunchScreen;
  const sets = [`${UIColorName}.colorset`, `${UIImageName}.imageset`].map(set => join(assets, set));
  expect([...pictures, ...sets].filter(path => !existsSync(path))).toEqual([]);

  // The App Store refuses an icon with an alpha channel. Colour type 2 is plain RGB.
  const icon = readFileSync(join(assets, 'AppIcon.appiconset/icon.png'));
  expect({ side: icon.readUInt32BE(16), colourType: icon[25] }).toEqual({
    side: 1024,
    colourType: 2,
  });
});

test('every permission that the app asks for has its handler and its explanation', () => {
  const [list] = found(read(inMobile('ios/Podfile')), /setup_permissions\(\[([^\]]*)/g);
  const handlers = found(list, /'(\w+)'/g)
    .flatMap(name => filesIn(inPackages('react-native-permissions/ios', name), /\.mm$/))
    .map(read)
    .join('\n');
  const asked = permissionsAskedOn('IOS');
  const keys = [
    ...found(handlers, /@"(NS\w+UsageDescription)"/g),
    'NSAppleMusicUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ];

  expect(asked).toContain('BLUETOOTH');
  expect(found(handlers, /@"ios\.permission\.(\w+)"/g).sort()).toEqual(
    [...asked, 'NOTIFICATIONS'].sort(),
  );
  expect(keys.filter(key => !info[key])).toEqual([]);
});

test('the app runs for Bluetooth in the background, opens its links and keeps HTTPS', () => {
  expect(info).toMatchObject({
    CFBundleDisplayName: JSON.parse(read(inMobile('app.json'))).displayName,
    UIBackgroundModes: ['bluetooth-central'],
    CFBundleURLTypes: [{ CFBundleURLSchemes: ['sensorcompanion'] }],
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
  });
});

test('links and passkeys name the same server as on Android', () => {
  const entitlements = plist.parse(read(join(app, 'SensorCompanion.entitlements')));
  const [host] = found(read(inMobile('android/gradle.properties')), /^serverHost=(.+)/gm);
  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:$(SERVER_HOST)',
    'webcredentials:$(SERVER_HOST)',
  ]);
  expect(settingsNamed('SERVER_HOST').map(unquoted)).toEqual([host, host]);
});

test('React Native still has the call that starts JavaScript without a scene', () => {
  const header = read(inPackages('react-native/Libraries/AppDelegate/RCTRootViewFactory.h'));
  const [declaration] = found(header, /(initializeReactHostWith[^;]+);/g);
  const [call] = found(
    read(join(app, 'AppDelegate.swift')),
    /initializeReactHost\(([^]+?)\n {4}\)/g,
  );
  const labelsOf = text =>
    found(text, /(\w+):/g)
      .join()
      .toLowerCase();
  expect(`initializereacthostwith${labelsOf(call)}`).toBe(labelsOf(declaration));
});
