// The libraries return a mix of paths and file URIs. `Image`, `FormData` and the share sheet need a
// URI, and react-native-fs needs a path, because it does not decode percent-escapes.
const fileScheme = 'file://';

export function toFileUri(pathOrUri: string): string {
  return pathOrUri.startsWith('/')
    ? fileScheme + pathOrUri.split('/').map(encodeURIComponent).join('/')
    : pathOrUri;
}

export function toFilePath(pathOrUri: string): string {
  return pathOrUri.startsWith(fileScheme)
    ? decodeURIComponent(pathOrUri.slice(fileScheme.length))
    : pathOrUri;
}
