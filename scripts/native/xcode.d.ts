declare module 'xcode' {
  /** Objects by ID. Each also has an `<ID>_comment` entry, which is a string. */
  export type Section<Entry> = Record<string, Entry | string>;

  interface Project {
    parseSync(): Project;
    pbxFileReferenceSection(): Section<{ path: string; sourceTree: string }>;
    pbxXCBuildConfigurationSection(): Section<{ buildSettings: Record<string, unknown> }>;
    pbxResourcesBuildPhaseObj(): { files: { comment: string }[] };
    pbxSourcesBuildPhaseObj(): { files: { comment: string }[] };
  }

  export function project(path: string): Project;
}
