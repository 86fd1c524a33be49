import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withInfoPlist, withPlugins } from 'expo/config-plugins';

type IntentFilters = NonNullable<ExpoConfig['android']>['intentFilters'];

const GPX_TYPE_IDENTIFIER = 'com.topografix.gpx';
const GPX_TYPE_NAME = 'GPX file';
const GPX_MIME_TYPES = ['application/gpx+xml', 'application/gpx'];
/** Mail apps and browsers give a GPX file one of these types, under a URI with no file name. */
const GENERIC_MIME_TYPES = ['application/xml', 'text/xml', 'application/octet-stream'];

/** In a `pathPattern`, `.*` stops at the first dot, so each dot count needs its own pattern. */
const GPX_PATH_PATTERNS = [1, 2, 3, 4].flatMap((dotCount) =>
  ['gpx', 'GPX'].map((extension) => '.*\\\\.'.repeat(dotCount) + extension),
);

// Only content URIs: reading a file URI would need the storage permission.
const intentFilters: IntentFilters = [
  [...GPX_MIME_TYPES, ...GENERIC_MIME_TYPES].map((mimeType) => ({ scheme: 'content', mimeType })),
  [
    { scheme: 'content', host: '*', mimeType: '*/*' },
    ...GPX_PATH_PATTERNS.map((pathPattern) => ({ pathPattern })),
  ],
].map((data) => ({ action: 'VIEW', category: ['DEFAULT', 'BROWSABLE'], data }));

const withAndroidIntentFilters: ConfigPlugin = (config) => ({
  ...config,
  android: { ...config.android, intentFilters },
});

const withIosDocumentType: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    Object.assign(modConfig.modResults, {
      // iOS then hands over a copy in Documents/Inbox, which needs no security-scoped access.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: GPX_TYPE_NAME,
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          // Another installed app can own the extension under its own XML type.
          LSItemContentTypes: [GPX_TYPE_IDENTIFIER, 'public.xml'],
        },
      ],
      UTImportedTypeDeclarations: [
        {
          UTTypeIdentifier: GPX_TYPE_IDENTIFIER,
          UTTypeDescription: GPX_TYPE_NAME,
          UTTypeConformsTo: ['public.xml'],
          UTTypeTagSpecification: {
            'public.filename-extension': ['gpx'],
            'public.mime-type': GPX_MIME_TYPES,
          },
        },
      ],
    });
    return modConfig;
  });

/** Lists the app under "Open with" for GPX files. */
const withGpxDocumentType: ConfigPlugin = (config) =>
  withPlugins(config, [withAndroidIntentFilters, withIosDocumentType]);

export default withGpxDocumentType;
