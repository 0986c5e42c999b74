import type { ExpoConfig } from 'expo/config';

interface FileType {
  name: string;
  extension: string;
  identifier: string;
  conformsTo: string;
}

const LANTERN: FileType = {
  name: 'Fanoos script',
  extension: 'lantern',
  identifier: 'app.fanoos.lantern',
  conformsTo: 'public.data',
};

const FOREIGN_TYPES: FileType[] = [
  {
    name: 'Final Draft script',
    extension: 'fdx',
    identifier: 'com.finaldraft.fdx',
    conformsTo: 'public.xml',
  },
  {
    name: 'Fountain script',
    extension: 'fountain',
    identifier: 'com.quoteunquoteapps.fountain',
    conformsTo: 'public.plain-text',
  },
];

const FILE_TYPES = [LANTERN, ...FOREIGN_TYPES];

function declareType({ name, extension, identifier, conformsTo }: FileType): object {
  return {
    UTTypeIdentifier: identifier,
    UTTypeDescription: name,
    UTTypeConformsTo: [conformsTo],
    UTTypeTagSpecification: { 'public.filename-extension': [extension] },
  };
}

/** The Info.plist entries with which other apps can hand a script to Fanoos. */
export const IOS_FILE_TYPE_ENTRIES = {
  // An import is a copy, so iOS may hand over a copy.
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: FILE_TYPES.map(fileType => ({
    CFBundleTypeName: fileType.name,
    CFBundleTypeRole: 'Editor',
    LSHandlerRank: fileType === LANTERN ? 'Owner' : 'Alternate',
    LSItemContentTypes: [fileType.identifier],
  })),
  UTExportedTypeDeclarations: [declareType(LANTERN)],
  UTImportedTypeDeclarations: FOREIGN_TYPES.map(declareType),
};

/** A content URI often holds no file name, and Android knows no MIME type for these extensions. */
const UNNAMED_FILE_MIME_TYPES = ['application/octet-stream', 'application/xml', 'text/xml'];

export const ANDROID_FILE_INTENT_FILTERS: NonNullable<ExpoConfig['android']>['intentFilters'] = [
  {
    action: 'VIEW',
    category: ['DEFAULT'],
    data: FILE_TYPES.map(({ extension }) => ({
      scheme: 'content',
      host: '*',
      mimeType: '*/*',
      pathPattern: `.*\\\\.${extension}`,
    })),
  },
  {
    action: 'VIEW',
    category: ['DEFAULT'],
    data: UNNAMED_FILE_MIME_TYPES.map(mimeType => ({ scheme: 'content', mimeType })),
  },
];
